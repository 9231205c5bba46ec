import { RELAXED_ARMS, STANDING } from '../authoring/basePoses';
import { createStep } from '../authoring/keyframes';
import type { ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const JUMP_LENGTH = 0.8;
const DIP_SEC = 0.6;
const TAKE_OFF_SEC = 0.9;
const LANDING_SEC = 1.28;
const FREEZE_SEC = 1.56;
const RECOVER_SEC = 2.1;
const RECOVERED_SEC = 2.55;
const RETURNED_SEC = 4;

function getFoot(distance: number, heelRaise = 0, y = 0): Foot {
  return [0.13, y, 0.118 + distance, 10, heelRaise];
}

const FREEZE: Pose = {
  pelvis: [0, 0.5, JUMP_LENGTH - 0.15],
  pelvisRotation: [40, 0, 0],
  neck: [-26, 0, 0],
  arm: [92, 10, 6, 40],
};

const JUMP_KEYS: Keyframe[] = [
  [0, { ...STANDING, ...RELAXED_ARMS, foot: getFoot(0) }],
  [DIP_SEC, { pelvis: [0, 0.53, -0.12], pelvisRotation: [48, 0, 0], neck: [-30, 0, 0] }],
  [DIP_SEC, { arm: [-48, 14, 0, 14] }],
  [0.64, { foot: getFoot(0) }],
  [0.76, { foot: getFoot(0, 18) }],
  [TAKE_OFF_SEC, { pelvis: [0, 0.79, 0.27], pelvisRotation: [22, 0, 0], neck: [-16, 0, 0] }],
  [TAKE_OFF_SEC, { foot: getFoot(0, 48), arm: [125, 16, 0, 24] }],
  [0.93, { foot: getFoot(0, 58) }],
  [0.98, { arm: [132, 18, 0, 18] }],
  [1.1, { arm: [92, 16, 0, 24] }],
  [1.09, { foot: getFoot(JUMP_LENGTH / 2, 40, 0.08), pelvisRotation: [16, 0, 0] }],
  [1.26, { foot: getFoot(JUMP_LENGTH, 12) }],
  [LANDING_SEC, { pelvis: [0, 0.73, JUMP_LENGTH - 0.2], pelvisRotation: [24, 0, 0] }],
  [LANDING_SEC, { foot: getFoot(JUMP_LENGTH, 10), arm: [80, 18, 0, 34] }],
  [1.34, { foot: getFoot(JUMP_LENGTH) }],
  [1.38, { pelvis: [0, 0.58, JUMP_LENGTH - 0.155] }],
  [FREEZE_SEC, FREEZE],
  [RECOVER_SEC, FREEZE],
  [RECOVERED_SEC, { ...STANDING, ...RELAXED_ARMS, pelvis: [0, 0.778, JUMP_LENGTH + 0.02] }],
];

// Three backward steps close the loop.
const START = getFoot(0);
const HALFWAY = getFoot(JUMP_LENGTH / 2);
const END = getFoot(JUMP_LENGTH);
const RETURN_KEYS: Keyframe[] = [
  ...createStep({ side: 'Right', from: END, to: HALFWAY, startSec: RECOVERED_SEC, endSec: 3 }),
  [3, { pelvis: [0, 0.745, 0.75 * JUMP_LENGTH] }],
  ...createStep({ side: 'Left', from: END, to: START, startSec: 3, endSec: 3.55 }),
  [3.27, { pelvis: [-0.02, 0.775, 0.5 * JUMP_LENGTH] }],
  [3.55, { pelvis: [0, 0.745, 0.25 * JUMP_LENGTH] }],
  ...createStep({ side: 'Right', from: HALFWAY, to: START, startSec: 3.55, endSec: RETURNED_SEC }),
  [RETURNED_SEC, { ...STANDING, ...RELAXED_ARMS }],
];

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: {
    'forward-jump': {
      durationSec: 4.2,
      thumbnailTimeSec: 1.12,
      camera: { azimuth: -60, elevation: 10 },
      keyframes: [...JUMP_KEYS, ...RETURN_KEYS],
      flights: [[TAKE_OFF_SEC, LANDING_SEC]],
    },
  },
};
