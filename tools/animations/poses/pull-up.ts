import { PRONE_MAT } from '../authoring/basePoses';
import { createBarHold } from '../authoring/holds';
import { createRepetition } from '../authoring/keyframes';
import { ARMS_AHEAD, ELBOWS_AT_SIDES, PRONE_PULL_BASE } from '../authoring/pronePull';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const BAR_HEIGHT = 1.82;
const BAR = createBarHold(BAR_HEIGHT);

const HANGING: Pose = {
  pelvis: [0, BAR_HEIGHT - 0.895, 0.02],
  pelvisRotation: [0, 0, 0],
  neck: [0, 0, 0],
  shrug: 1,
  leg: [4, 0, 0, 8],
};
// The trunk leans back early, so that the head passes behind the bar.
const HALFWAY: Pose = {
  pelvis: [0, BAR_HEIGHT - 0.66, 0.02],
  pelvisRotation: [-15, 0, 0],
  shrug: 0.2,
};
const CHIN_OVER_BAR: Pose = {
  pelvis: [0, BAR_HEIGHT - 0.41, 0.01],
  pelvisRotation: [-16, 0, 0],
  neck: [8, 0, 0],
  shrug: 0,
  leg: [-2, 0, 0, 14],
};

const PULL_UP: Clip = {
  ...createRepetition({
    constant: { ...BAR.pose, ankle: 25 },
    start: HANGING,
    middle: HALFWAY,
    end: CHIN_OVER_BAR,
    durationSec: 3.4,
  }),
  prop: BAR.prop,
  thumbnailTimeSec: 1.7,
  camera: { azimuth: -30, elevation: 6 },
};

const REACHING: Pose = { ...ARMS_AHEAD, spine: [-8, 0, 0] };
const SQUEEZING: Pose = { ...ELBOWS_AT_SIDES, spine: [-11, 0, 0] };

const FLOOR_PULL_DOWN: Clip = {
  durationSec: 4.6,
  keyframes: [
    [0, { ...PRONE_PULL_BASE, ...REACHING }],
    [0.15, REACHING],
    [1.75, SQUEEZING],
    [2.85, SQUEEZING],
    [4.45, REACHING],
  ],
  mat: PRONE_MAT,
  thumbnailTimeSec: 2.3,
  // The high camera shows the path of the elbows.
  camera: { azimuth: -52, elevation: 42 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: { 'pull-up': PULL_UP, 'pull-up-bodyweight': FLOOR_PULL_DOWN },
};
