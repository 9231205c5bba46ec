import { BALL_AT_CHEST } from '../authoring/holds';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const WIND_UP_SEC = 0.4;
const TURNED_SEC = 0.7;
const RETURN_SEC = 1.15;

const WIDE_FOOT: Foot = [0.25, 0, 0.118, 22, 0];
const CENTER: Pose = {
  pelvis: [0, 0.715, -0.01],
  pelvisRotation: [12, 0, 0],
  spine: [0, 0, 0],
  neck: [-8, 0, 0],
};
const WIND_UP: Pose = {
  pelvis: [-0.03, 0.7, -0.02],
  pelvisRotation: [14, -12, 0],
  spine: [0, -22, 0],
  neck: [-8, 18, 0],
};
// The back foot pivots on its ball, so that the knee turns with the hips.
const TURNED: Pose = {
  pelvis: [0.05, 0.725, 0.02],
  pelvisRotation: [6, 48, 0],
  spine: [0, 28, 0],
  neck: [-4, -4, 0],
  footRight: [0.25, 0, 0.118, -58, 44],
};

const HANDS_TOGETHER: Pose = {
  chestHand: [0.032, 0.26, 0.33],
  chestElbowPole: [0.8, -1, 0],
  chestFingers: [-0.15, 0.25, 1],
  chestPalm: [-1, 0, 0],
  grip: 0.1,
};
const BALL_IN_FRONT: Pose = {
  ...BALL_AT_CHEST.pose,
  chestHand: [0.122, 0.24, 0.27],
  chestFingers: [0, 0.25, 1],
};

function createTwist(arms: Pose): Clip {
  return {
    durationSec: 1.8,
    thumbnailTimeSec: TURNED_SEC,
    camera: { azimuth: 14, elevation: 12 },
    keyframes: [
      [0, { ...CENTER, ...arms, foot: WIDE_FOOT, kneeOut: 10 }],
      [WIND_UP_SEC, { ...WIND_UP, foot: WIDE_FOOT }],
      [TURNED_SEC, TURNED],
      [RETURN_SEC, TURNED],
      [1.7, { ...CENTER, foot: WIDE_FOOT }],
    ],
  };
}

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'power-twist': createTwist(HANDS_TOGETHER),
    'power-twist-medicine-ball': { ...createTwist(BALL_IN_FRONT), prop: BALL_AT_CHEST.prop },
  },
};
