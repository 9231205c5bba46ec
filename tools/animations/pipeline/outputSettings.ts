/** Part of every clip's hash. Increase `rendererVersion` when the model or the renderer changes. */
export const OUTPUT_SETTINGS = {
  rendererVersion: 1,
  clipSizePx: 640,
  constantRateFactor: 30,
  thumbnailSizePx: 360,
  posterQuality: 78,
  thumbnailQuality: 82,
};
