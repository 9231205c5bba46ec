import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { buildPropParts } from '../model/props';
import { serializeRounded } from '../renderer/renderLoop';
import { getFrameTimes, type LoadedClip } from '../rig/clip';
import { samplePose } from '../rig/samplePose';
import { solveSkeleton } from '../rig/skeleton';
import { OUTPUT_SETTINGS } from './outputSettings';
import { getOutputPaths } from './paths';

/** Hashes what is drawn rather than source text, so a refactoring re-renders nothing. */
export function computeClipHash(clip: LoadedClip): string {
  const { athlete, camera, mat } = clip;
  const hash = createHash('sha256');
  hash.update(serializeRounded([OUTPUT_SETTINGS, athlete, camera, mat]));
  for (const timeSec of [clip.thumbnailTimeSec, ...getFrameTimes(clip)]) {
    const skeleton = solveSkeleton(samplePose(clip, timeSec));
    const props = buildPropParts(skeleton, clip.prop).map((part) => [part.name, part.center]);
    hash.update(serializeRounded([skeleton, props]));
  }
  return hash.digest('hex');
}

export function isClipCurrent(clip: LoadedClip): boolean {
  const paths = getOutputPaths(clip.id);
  if (!Object.values(paths).every((outputPath) => existsSync(outputPath))) return false;
  return readFileSync(paths.hash, 'utf8').trim() === computeClipHash(clip);
}
