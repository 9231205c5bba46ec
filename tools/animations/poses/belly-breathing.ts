import type { ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const INHALED_SEC = 2;

const CROSS_LEGGED: Pose = {
  pelvis: [0, 0.095, 0],
  footLeft: [-0.19, 0.052, 0.36, -52, 15],
  footRight: [-0.19, 0.052, 0.2, -62, 15],
  footRoll: 65,
  kneeOut: 0,
};
const HANDS_ON_BELLY: Pose = {
  chestElbowPole: [1, -0.3, -0.3],
  chestPalm: [-0.2, 0, -1],
  grip: 0.1,
};

// The shirt cannot inflate, so the waist travels forwards and carries the hands apart.
const EXHALED: Pose = {
  pelvisRotation: [-7, 0, 0],
  spine: [15, 0, 0],
  neck: [4, 0, 0],
  chestHand: [0.115, 0.15, 0.095],
  chestFingers: [-1, -0.15, 0.25],
};
const INHALED: Pose = {
  pelvisRotation: [7, 0, 0],
  spine: [-11, 0, 0],
  neck: [-6, 0, 0],
  chestHand: [0.15, 0.15, 0.095],
  chestFingers: [-1, -0.1, 0.55],
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: {
    'belly-breathing': {
      durationSec: 5.4,
      thumbnailTimeSec: INHALED_SEC,
      camera: { azimuth: -40, elevation: 14 },
      mat: { minX: -0.46, maxX: 0.46, minZ: -0.22, maxZ: 0.54 },
      keyframes: [
        [0, { ...CROSS_LEGGED, ...HANDS_ON_BELLY, ...EXHALED }],
        [INHALED_SEC, INHALED],
        [2.3, INHALED],
        [5.2, EXHALED],
      ],
    },
  },
};
