import { BAND_UNDER_FEET, BAND_UNDER_FEET_LIMITS } from '../authoring/bands';
import { PRONE_MAT } from '../authoring/basePoses';
import { createBarHold } from '../authoring/holds';
import { createRepetition } from '../authoring/keyframes';
import { ARMS_AHEAD, ELBOWS_AT_SIDES, PRONE_PULL_BASE } from '../authoring/pronePull';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const PULLED_SEC = 1.4;

const CHEST_LIFTED: Pose = { pelvisRotation: [86, 0, 0], spine: [-17, 0, 0], leg: [3, 3, 0, 8] };

const SUPERHERO_PULL: Clip = {
  ...createRepetition({
    constant: PRONE_PULL_BASE,
    start: { ...PRONE_PULL_BASE, ...ARMS_AHEAD, chestHand: [0.25, 0.798, 0.07] },
    middle: { ...CHEST_LIFTED, ...ARMS_AHEAD },
    end: { ...CHEST_LIFTED, ...ELBOWS_AT_SIDES },
    durationSec: 3.6,
  }),
  mat: PRONE_MAT,
  thumbnailTimeSec: 0.9,
  camera: { azimuth: -54, elevation: 30 },
};

const HINGE_DEG = 56;
const HINGED: Pose = {
  pelvis: [0, 0.725, -0.11],
  pelvisRotation: [HINGE_DEG, 0, 0],
  spine: [-3, 0, 0],
  neck: [-16, 0, 0],
  foot: [0.125, 0, 0.118, 6, 0],
  grip: 0.95,
};

// A shoulder flexion near HINGE_DEG lets the arms hang vertically.
const DUMBBELL_ROW: Clip = {
  ...createRepetition({
    constant: HINGED,
    start: { arm: [HINGE_DEG - 4, 10, 0, 4] },
    end: { arm: [-36, 21, 0, 106] },
  }),
  prop: { type: 'dumbbellPair' },
  thumbnailTimeSec: PULLED_SEC,
  camera: { azimuth: -62, elevation: 10 },
};

const BAND_ROW: Clip = {
  ...DUMBBELL_ROW,
  prop: BAND_UNDER_FEET,
  camera: { azimuth: -50, elevation: 10 },
  checkLimits: BAND_UNDER_FEET_LIMITS,
};

// The exercise has no sides, so both hands hold the handle.
const KETTLEBELL_ROW: Clip = {
  ...createRepetition({
    constant: {
      ...HINGED,
      foot: [0.19, 0, 0.118, 16, 0],
      elbowPole: [0.7, 0.5, -0.7],
      palm: [0, 0, -1],
      propOffset: [0, -0.046, 0],
    },
    start: { hand: [0.042, 0.495, 0.19], fingers: [-0.1, -1, 0] },
    end: { hand: [0.066, 0.755, 0.17], fingers: [-0.45, -1, 0] },
  }),
  prop: { type: 'kettlebell', space: 'world' },
  thumbnailTimeSec: PULLED_SEC,
  camera: { azimuth: -54, elevation: 8 },
};

const LOW_BAR_HEIGHT = 1.8;
const LOW_BAR = createBarHold(LOW_BAR_HEIGHT);

// The pelvis rises as far as the shoulders drop, which keeps the arms straight.
const HANGING_SHRUG: Clip = {
  ...createRepetition({
    constant: { ...LOW_BAR.pose, leg: [3, 0, 0, 6], ankle: 20 },
    start: { pelvis: [0, LOW_BAR_HEIGHT - 0.9205, 0.025], shrug: 1.7 },
    end: { pelvis: [0, LOW_BAR_HEIGHT - 0.8445, 0.025], shrug: -0.6 },
  }),
  prop: LOW_BAR.prop,
  thumbnailTimeSec: PULLED_SEC,
  camera: { azimuth: -16, elevation: 6 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'floor-pull': SUPERHERO_PULL,
    'floor-pull-dumbbells': DUMBBELL_ROW,
    'floor-pull-bands': BAND_ROW,
    'floor-pull-kettlebell': KETTLEBELL_ROW,
    'floor-pull-pull-up-bar': HANGING_SHRUG,
  },
};
