import { BALL_AT_CHEST } from '../authoring/holds';
import { createRepetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const ON_RIGHT_LEG: Pose = {
  pelvis: [-0.045, 0.768, 0.03],
  pelvisRotation: [2, 0, 2],
  footRight: [0.07, 0, 0.118, 6, 0],
  legLeft: [76, 8, 0, 108],
  ankleLeft: 28,
};

// The small sway tells a hold from a paused video.
const FLAMINGO: Clip = {
  ...createRepetition({
    constant: { ...ON_RIGHT_LEG, grip: 0.1 },
    start: {
      spine: [0, 0, 0],
      neck: [0, 0, -2],
      armLeft: [8, 72, 0, 12],
      armRight: [8, 64, 0, 12],
    },
    end: { spine: [0, 0, -3], neck: [0, 0, 1], armLeft: [8, 64, 0, 12], armRight: [8, 72, 0, 12] },
    durationSec: 2.6,
  }),
  thumbnailTimeSec: 0,
  camera: { azimuth: -42, elevation: 10 },
};

const BALL_REACH: Clip = {
  ...FLAMINGO,
  ...createRepetition({
    constant: { ...ON_RIGHT_LEG, ...BALL_AT_CHEST.pose },
    start: BALL_AT_CHEST.pose,
    end: {
      chestHand: [0.122, 0.31, 0.44],
      chestFingers: [0, 0.15, 1],
      pelvis: [-0.045, 0.764, 0.01],
    },
  }),
  prop: BALL_AT_CHEST.prop,
  thumbnailTimeSec: 1.4,
  camera: { azimuth: -52, elevation: 10 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: { 'flamingo-balance': FLAMINGO, 'flamingo-balance-medicine-ball': BALL_REACH },
};
