import { BAND_BETWEEN_HANDS } from '../authoring/bands';
import { MAT, SUPINE } from '../authoring/basePoses';
import { createBarHold } from '../authoring/holds';
import { createRepetition, mirrorHalfLoop } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { LimbAngles, Pose } from '../rig/pose';

const REPETITION_SEC = 2.4;
const MARCH_STEP_SEC = 2;

const KNEE_UP: LimbAngles = [88, 4, 0, 88];
const LEG_LOWERED: LimbAngles = [13, 3, 0, 5];
const LEG_HANGING: LimbAngles = [2, 1, 0, 6];
const ARM_UP: LimbAngles = [90, 4, 0, 4];

const KNEES_UP: Pose = { ...SUPINE, leg: KNEE_UP, ankle: 8 };

const DEAD_BUG: Clip = {
  ...mirrorHalfLoop(
    createRepetition({
      constant: { ...KNEES_UP, palmRoll: 0 },
      start: { leg: KNEE_UP, arm: ARM_UP },
      end: { legRight: LEG_LOWERED, armLeft: [166, 12, 0, 4] },
      durationSec: REPETITION_SEC,
    }),
  ),
  mat: { ...MAT, minZ: -0.92 },
  thumbnailTimeSec: REPETITION_SEC / 2,
  camera: { azimuth: -80, elevation: 24 },
};

const BAND_DEAD_BUG: Clip = {
  ...mirrorHalfLoop(
    createRepetition({
      constant: { ...KNEES_UP, arm: [86, 22, 0, 4], grip: 0.95 },
      start: { leg: KNEE_UP },
      end: { legRight: LEG_LOWERED },
      durationSec: REPETITION_SEC,
    }),
  ),
  prop: BAND_BETWEEN_HANDS,
  mat: MAT,
  thumbnailTimeSec: REPETITION_SEC / 2,
  camera: { azimuth: -108, elevation: 28 },
};

const BAR_HOLD = createBarHold(1.82);

const HANGING_MARCH: Clip = {
  ...mirrorHalfLoop(
    createRepetition({
      constant: { ...BAR_HOLD.pose, pelvis: [0, 0.925, 0.02], shrug: 1, ankle: 22 },
      start: { leg: LEG_HANGING },
      end: { legLeft: [95, 2, 0, 95] },
      durationSec: MARCH_STEP_SEC,
    }),
  ),
  prop: BAR_HOLD.prop,
  thumbnailTimeSec: MARCH_STEP_SEC / 2,
  camera: { azimuth: -46, elevation: 8 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'dead-bug': DEAD_BUG,
    'dead-bug-bands': BAND_DEAD_BUG,
    'dead-bug-pull-up-bar': HANGING_MARCH,
  },
};
