import { FLAT_PALMS, MAT, STANDING } from '../authoring/basePoses';
import { createBarHold } from '../authoring/holds';
import { KNEELING_FOOT, resolveKneeling } from '../authoring/kneeling';
import { createStretch } from '../authoring/stretches';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const SITTING_ON_HEELS: Pose = {
  incline: 43.5,
  foot: KNEELING_FOOT,
  hand: [0.12, 0.28, -0.125],
  elbowPole: [0.6, 0, -1],
  fingers: [0, -0.55, 0.85],
  palm: [0, -1, 0],
  grip: 0.1,
};
const REACHING: Pose = {
  pelvisRotation: [50, 0, 0],
  spine: [18, 0, 0],
  hand: [0.18, 0.2, 0.38],
  elbowPole: [1, -0.3, -0.3],
};
const HANDS_LANDING: Pose = { ...FLAT_PALMS, hand: [0.19, 0.04, 0.5] };
const FOLDED: Pose = {
  ...FLAT_PALMS,
  pelvisRotation: [78, 0, 0],
  spine: [37, 0, 0],
  neck: [3, 0, 0],
  shrug: 1,
  hand: [0.19, 0.022, 0.5],
};

const CHILDS_POSE: Clip = {
  ...createStretch({
    entry: [
      [0, SITTING_ON_HEELS],
      [0.2, { ...SITTING_ON_HEELS, pelvisRotation: [0, 0, 0], spine: [0, 0, 0] }],
      [0.9, REACHING],
      [1.4, HANDS_LANDING],
      [1.6, FOLDED],
    ],
  }),
  resolvePose: resolveKneeling,
  mat: { ...MAT, minZ: -0.66, maxZ: 0.74 },
  camera: { azimuth: -68, elevation: 16 },
};

const LOW_BAR = createBarHold(1.5, 0.17);
const SUNK: Pose = {
  pelvis: [0, 0.623, -0.04],
  pelvisRotation: [15, 0, 0],
  neck: [-8, 0, 0],
  shrug: 1,
};

const FEET_DOWN_HANG: Clip = {
  ...createStretch({
    entry: [
      [0, { ...STANDING, ...LOW_BAR.pose, pelvis: [0, 0.78, 0], foot: [0.13, 0, 0.118, 12, 0] }],
      [1.3, SUNK],
    ],
  }),
  prop: LOW_BAR.prop,
  camera: { azimuth: -34, elevation: 8 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: { 'childs-pose': CHILDS_POSE, 'childs-pose-pull-up-bar': FEET_DOWN_HANG },
};
