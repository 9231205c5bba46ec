import type { LoadedClip } from '../rig/clip';
import { samplePose } from '../rig/samplePose';
import { solveSkeleton, type Skeleton } from '../rig/skeleton';
import { buildArmParts } from './arm';
import { buildHairPart } from './hair';
import { buildHeadParts } from './head';
import { buildLegPart } from './leg';
import { ATHLETE_MATERIALS } from './materials';
import type { Part } from './part';
import { buildPropParts } from './props';
import { buildShirtParts } from './shirt';
import { buildShoePart } from './shoe';
import { buildShortsPart } from './shorts';

/** The posed athlete and their gear at one instant. */
export type Figure = { skeleton: Skeleton; bodyParts: Part[]; propParts: Part[] };

export function buildFigure(clip: LoadedClip, timeSec: number): Figure {
  const skeleton = solveSkeleton(samplePose(clip, timeSec));
  const materials = ATHLETE_MATERIALS[clip.athlete];
  const bodyParts = [
    ...buildShirtParts(skeleton),
    buildShortsPart(skeleton),
    ...buildHeadParts(skeleton, materials),
    buildHairPart(skeleton.head, clip.athlete),
    ...skeleton.sides.flatMap((side) => [
      buildLegPart(side, materials.skin),
      buildShoePart(side),
      ...buildArmParts(side, materials.skin),
    ]),
  ];
  return { skeleton, bodyParts, propParts: buildPropParts(skeleton, clip.prop) };
}
