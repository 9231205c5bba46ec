import { BAND_UNDER_FEET, BAND_UNDER_FEET_LIMITS } from '../authoring/bands';
import { RELAXED_ARMS, STANDING } from '../authoring/basePoses';
import { BALL_AT_CHEST, DUMBBELL_AT_CHEST, KETTLEBELL_AT_CHEST } from '../authoring/holds';
import type { Hold } from '../authoring/holds';
import { createRepetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const BOTTOM_SEC = 1.4;

// The hips travel back before they drop; otherwise the knees lead the movement.
const HIPS_BACK: Pose = {
  pelvis: [0, 0.63, -0.075],
  pelvisRotation: [24, 0, 0],
  neck: [-14, 0, 0],
};
const BOTTOM: Pose = {
  pelvis: [0, 0.385, -0.15],
  pelvisRotation: [38, 0, 0],
  spine: [-4, 0, 0],
  neck: [-22, 0, 0],
};

const SQUAT: Clip = {
  ...createRepetition({
    constant: { foot: [0.175, 0, 0.115, 18, 0] },
    start: { ...STANDING, ...RELAXED_ARMS },
    middle: { ...HIPS_BACK, arm: [72, 6, 0, 26] },
    end: { ...BOTTOM, arm: [118, 3, 0, 8], palmRoll: 75, grip: 0.1 },
  }),
  thumbnailTimeSec: BOTTOM_SEC,
  camera: { azimuth: -52, elevation: 10 },
};

/** A load at the chest lets the trunk stay more upright. */
function createLoadedSquat({ prop, pose }: Hold): Clip {
  return {
    ...createRepetition({
      constant: { ...pose, foot: [0.195, 0, 0.115, 24, 0] },
      start: STANDING,
      middle: { pelvis: [0, 0.63, -0.055], pelvisRotation: [21, 0, 0] },
      end: { ...BOTTOM, pelvis: [0, 0.4, -0.115], pelvisRotation: [32, 0, 0], neck: [-17, 0, 0] },
    }),
    prop,
    thumbnailTimeSec: BOTTOM_SEC,
    camera: { azimuth: -38, elevation: 10 },
  };
}

const BAND_SQUAT: Clip = {
  ...createLoadedSquat({
    prop: BAND_UNDER_FEET,
    pose: {
      chestHand: [0.27, 0.3, 0.1],
      chestElbowPole: [0.1, -1, 0],
      chestFingers: [0.25, 0.8, 0.5],
      chestPalm: [-1, 0, 0.3],
      grip: 0.95,
    },
  }),
  checkLimits: BAND_UNDER_FEET_LIMITS,
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: {
    squat: SQUAT,
    'squat-dumbbells': createLoadedSquat(DUMBBELL_AT_CHEST),
    'squat-medicine-ball': createLoadedSquat(BALL_AT_CHEST),
    'squat-bands': BAND_SQUAT,
    'squat-kettlebell': createLoadedSquat(KETTLEBELL_AT_CHEST),
  },
};
