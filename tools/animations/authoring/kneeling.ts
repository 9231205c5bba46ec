import { SHIN_LENGTH, THIGH_LENGTH } from '../rig/dimensions';
import type { Pose, SampledPose } from '../rig/pose';
import { DEGREE } from '../rig/transforms';
import { getFootFromAnkle } from './basePoses';

const KNEE_Y = 0.048;

/** The foot of a shin that lies on the floor, laces down, with its knee at z 0. */
export const KNEELING_FOOT = getFootFromAnkle([0.074, 0.066, -SHIN_LENGTH], 0, 152);

/** Pivots the pelvis about the knee. At `incline` 90 the thigh is upright; less sits back. */
export function resolveKneeling({ incline }: SampledPose): Pose {
  const y = KNEE_Y + THIGH_LENGTH * Math.sin(incline * DEGREE);
  const z = -THIGH_LENGTH * Math.cos(incline * DEGREE);
  return { pelvis: [0, y, z] };
}
