import { ROPE_OVER_LEFT_FOOT } from '../authoring/bands';
import { getFootFromAnkle, MAT, SUPINE } from '../authoring/basePoses';
import { createStretch } from '../authoring/stretches';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import { HIP_OFFSET_X } from '../rig/dimensions';
import type { Pose } from '../rig/pose';

const RIGHT_LEG_STRAIGHT: Pose = {
  ...SUPINE,
  footRight: getFootFromAnkle([0.1, 0.074, 0.697], 0, -70),
};

/** Places the wrists on either side of the left leg. */
function getHandsAroundLeftLeg(halfWidth: number, y: number, z: number): Pose {
  return {
    handLeft: [halfWidth + HIP_OFFSET_X, y, z],
    handRight: [halfWidth - HIP_OFFSET_X, y, z],
  };
}

function createLegStretch(start: Pose, end: Pose): Clip {
  return {
    ...createStretch({
      entry: [
        [0, { ...RIGHT_LEG_STRAIGHT, ...start }],
        [1.1, end],
      ],
    }),
    mat: { ...MAT, minZ: -0.76, maxZ: 0.84 },
    camera: { azimuth: 68, elevation: 18 },
  };
}

const HANDS_BEHIND_THIGH: Pose = {
  ...getHandsAroundLeftLeg(0.092, 0.32, 0),
  elbowPole: [1, -0.5, 0],
  fingers: [-0.5, 0.2, 0.85],
  palm: [-1, 0, -0.5],
  grip: 0.35,
};
const HANDS_ON_ROPE: Pose = {
  elbowPole: [1, -0.6, 0],
  fingers: [0, 0.4, 0.9],
  palm: [-1, 0, 0],
  grip: 0.95,
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'hamstring-stretch': createLegStretch(
      { ...HANDS_BEHIND_THIGH, legLeft: [94, 0, 0, 92], ankleLeft: 18 },
      { legLeft: [94, 0, 0, 12], ankleLeft: 4 },
    ),
    'hamstring-stretch-jump-rope': {
      ...createLegStretch(
        { ...HANDS_ON_ROPE, ...getHandsAroundLeftLeg(0.125, 0.36, -0.03), legLeft: [70, 0, 0, 14] },
        { ...getHandsAroundLeftLeg(0.125, 0.3, -0.15), legLeft: [88, 0, 0, 5] },
      ),
      prop: ROPE_OVER_LEFT_FOOT,
    },
  },
};
