import { RELAXED_ARMS, STANDING } from '../authoring/basePoses';
import { BALL_AT_CHEST } from '../authoring/holds';
import type { Clip, ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const RISE_SEC = 0.1;
const TOP_SEC = 0.8;
const SNAP_SEC = 1.05;
const FREEZE_SEC = 1.37;
const RECOVER_SEC = 2.05;
const RECOVERED_SEC = 2.6;

const FLAT_FOOT: Foot = [0.155, 0, 0.118, 14, 0];
const TIPTOES: Pose = {
  ...STANDING,
  pelvis: [0, 0.832, 0.085],
  neck: [-6, 0, 0],
  foot: [0.155, 0, 0.118, 14, 36],
  shrug: 1,
};
const HALF_SQUAT: Pose = {
  pelvis: [0, 0.53, -0.13],
  pelvisRotation: [42, 0, 0],
  spine: [-4, 0, 0],
  neck: [-26, 0, 0],
  shrug: 0,
};

const BODY_KEYS: Keyframe[] = [
  [0, { ...STANDING, foot: FLAT_FOOT }],
  [RISE_SEC, { ...STANDING, foot: FLAT_FOOT, shrug: 0 }],
  [TOP_SEC, TIPTOES],
  [SNAP_SEC, TIPTOES],
  [1.22, { foot: FLAT_FOOT }],
  [FREEZE_SEC, HALF_SQUAT],
  [RECOVER_SEC, HALF_SQUAT],
  [RECOVERED_SEC, STANDING],
];

const ARMS_OVERHEAD: Pose = { arm: [174, 18, 0, 6], grip: 0.05 };
const ARMS_BACK: Pose = { arm: [-22, 15, 0, 14], grip: 0.2 };
const ARM_KEYS: Keyframe[] = [
  [RISE_SEC, RELAXED_ARMS],
  [TOP_SEC, ARMS_OVERHEAD],
  [SNAP_SEC, ARMS_OVERHEAD],
  [FREEZE_SEC, ARMS_BACK],
  [RECOVER_SEC, ARMS_BACK],
  [RECOVERED_SEC, RELAXED_ARMS],
];

const BALL_BEFORE_FACE: Pose = { chestHand: [0.122, 0.56, 0.29] };
const BALL_OVERHEAD: Pose = {
  chestElbowPole: [1, -0.3, 0.2],
  chestHand: [0.122, 0.84, 0.06],
  chestFingers: [0, 1, 0.15],
};
const BALL_LOW: Pose = { chestHand: [0.122, 0.22, 0.27], chestFingers: [0, 0.2, 1] };
const BALL_KEYS: Keyframe[] = [
  [0, BALL_AT_CHEST.pose],
  [RISE_SEC, BALL_AT_CHEST.pose],
  [0.45, BALL_BEFORE_FACE],
  [TOP_SEC, BALL_OVERHEAD],
  [SNAP_SEC, BALL_OVERHEAD],
  [1.2, BALL_BEFORE_FACE],
  [FREEZE_SEC, { ...BALL_AT_CHEST.pose, ...BALL_LOW }],
  [RECOVER_SEC, BALL_LOW],
  [RECOVERED_SEC, BALL_AT_CHEST.pose],
];

const SNAP: Clip = {
  durationSec: 2.7,
  thumbnailTimeSec: FREEZE_SEC,
  camera: { azimuth: -36, elevation: 10 },
  keyframes: [...BODY_KEYS, ...ARM_KEYS],
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: {
    'reach-and-snap': SNAP,
    'reach-and-snap-medicine-ball': {
      ...SNAP,
      thumbnailTimeSec: TOP_SEC,
      prop: BALL_AT_CHEST.prop,
      keyframes: [...BODY_KEYS, ...BALL_KEYS],
    },
  },
};
