import { RELAXED_ARMS, STANDING } from '../authoring/basePoses';
import { BALL_AT_CHEST } from '../authoring/holds';
import type { Clip, ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const DIP_SEC = 0.72;
const TAKE_OFF_SEC = 1;
const APEX_SEC = 1.2;
const LANDING_SEC = 1.44;
const ABSORB_SEC = 1.76;
const RECOVERED_SEC = 2.5;

const FLAT_FOOT: Foot = [0.155, 0, 0.118, 14, 0];
const HALF_SQUAT: Pose = {
  pelvis: [0, 0.5, -0.15],
  pelvisRotation: [40, 0, 0],
  spine: [-4, 0, 0],
  neck: [-24, 0, 0],
};

const BODY_KEYS: Keyframe[] = [
  [0, { ...STANDING, foot: FLAT_FOOT }],
  [0.15, STANDING],
  [DIP_SEC, HALF_SQUAT],
  [0.9, { foot: FLAT_FOOT, pelvisRotation: [25, 0, 0] }],
  [TAKE_OFF_SEC, { pelvis: [0, 0.838, 0.06], pelvisRotation: [4, 0, 0], neck: [-4, 0, 0] }],
  [TAKE_OFF_SEC, { spine: [-2, 0, 0], foot: [0.155, 0, 0.118, 14, 38] }],
  [APEX_SEC, { pelvisRotation: [0, 0, 0], foot: [0.145, -0.012, 0.1, 14, 42] }],
  [LANDING_SEC, { pelvis: [0, 0.8, 0.01], pelvisRotation: [15, 0, 0], neck: [-6, 0, 0] }],
  [LANDING_SEC, { foot: [0.155, 0, 0.118, 14, 26] }],
  [1.52, { foot: FLAT_FOOT }],
  [1.56, { pelvis: [0, 0.615, -0.09], pelvisRotation: [30, 0, 0], neck: [-18, 0, 0] }],
  [ABSORB_SEC, HALF_SQUAT],
  [1.9, HALF_SQUAT],
  [RECOVERED_SEC, STANDING],
];

const ARM_KEYS: Keyframe[] = [
  [0.15, RELAXED_ARMS],
  [DIP_SEC, { arm: [-42, 12, 0, 18], grip: 0.4, shrug: 0 }],
  [TAKE_OFF_SEC, { arm: [112, 22, 0, 30] }],
  [APEX_SEC, { arm: [166, 24, 0, 12], grip: 0.1, shrug: 1 }],
  [LANDING_SEC, { arm: [78, 16, 0, 36] }],
  [ABSORB_SEC, { arm: [84, 6, 10, 62], grip: 0.4, shrug: 0 }],
  [RECOVERED_SEC, RELAXED_ARMS],
];

const JUMP: Clip = {
  durationSec: 2.6,
  thumbnailTimeSec: APEX_SEC,
  camera: { azimuth: -42, elevation: 10 },
  keyframes: [...BODY_KEYS, ...ARM_KEYS],
  flights: [[TAKE_OFF_SEC, LANDING_SEC]],
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'jump-and-reach': JUMP,
    'jump-and-reach-medicine-ball': {
      ...JUMP,
      prop: BALL_AT_CHEST.prop,
      keyframes: [...BODY_KEYS, [0, BALL_AT_CHEST.pose]],
    },
  },
};
