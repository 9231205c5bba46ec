// Renders one clip and its stills. Started by renderClips.ts with <exerciseId> <clipId>.
import { statSync, writeFileSync } from 'node:fs';

import { computeClipHash } from './pipeline/clipHash';
import { writeStill, writeVideo } from './pipeline/encode';
import { loadClip } from './pipeline/loadClips';
import { OUTPUT_SETTINGS } from './pipeline/outputSettings';
import { getOutputPaths } from './pipeline/paths';
import { fitThumbnailCamera } from './renderer/camera';
import { renderFrame } from './renderer/renderFrame';
import { renderLoop } from './renderer/renderLoop';

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1000).toFixed(1)} kB`;
}

const [exerciseId = '', id = ''] = process.argv.slice(2);
const clip = await loadClip({ id, exerciseId });
if (!clip) throw new Error(`Clip "${id}" is not defined in poses/${exerciseId}.ts`);

const { clipSizePx, thumbnailSizePx, posterQuality, thumbnailQuality } = OUTPUT_SETTINGS;
const paths = getOutputPaths(id);
const frames = renderLoop(clip, clipSizePx);
const camera = fitThumbnailCamera(clip);
const thumbnail = renderFrame(clip, clip.thumbnailTimeSec, camera, thumbnailSizePx);
writeVideo(frames, clipSizePx, paths.clip);
writeStill(frames, clipSizePx, posterQuality, paths.poster);
writeStill([thumbnail], thumbnailSizePx, thumbnailQuality, paths.thumbnail);
// The hash is written last, so an interrupted render is repeated.
writeFileSync(paths.hash, `${computeClipHash(clip)}\n`);

const cpuSec = (process.cpuUsage().user / 1e6).toFixed(1);
console.log(
  `${id}: ${String(frames.length)} frames, ${cpuSec} CPU s before encoding; ` +
    `clip ${formatFileSize(paths.clip)}, poster ${formatFileSize(paths.poster)}, ` +
    `thumbnail ${formatFileSize(paths.thumbnail)}`,
);
