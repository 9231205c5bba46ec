import { appendReverse } from '../authoring/appendReverse';
import { HANDS_ON_HIPS } from '../authoring/basePoses';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const LIFTED_SEC = 0.85;

// The athlete lies along X on the right side, so the mirrored right foot has a negative x.
const ON_RIGHT_FOREARM: Pose = {
  ...HANDS_ON_HIPS,
  footLeft: [0.772, 0.151, 0.118, 0, 0],
  footRight: [-0.743, 0.051, 0.118, 0, 0],
  footRollLeft: -74,
  footRollRight: 74,
  handRight: [0.383, 0.024, 0.211],
  elbowPoleRight: [0, -1, -1],
  fingersRight: [0, -0.06, 1],
  palmRight: [0, -1, 0],
  gripRight: 0,
};

// Every pose keeps the right shoulder above its elbow.
const HIPS_DOWN: Pose = {
  pelvis: [0, 0.152, 0],
  pelvisRotation: [0, 0, 70],
  spine: [0, 0, -34],
  neck: [0, 0, -8],
  chestHandLeft: [0.235, 0.225, -0.015],
};
const HIPS_RISING: Pose = { pelvis: [0.012, 0.238, 0], spine: [0, 0, -16.5] };
const HIPS_LIFTED: Pose = {
  pelvis: [0.001, 0.318, 0],
  pelvisRotation: [0, 0, 74],
  spine: [0, 0, 0],
  neck: [0, 0, -4],
  chestHandLeft: HANDS_ON_HIPS.chestHand,
};

const SIDE_PLANK: Clip = {
  ...appendReverse(
    [
      [0, { ...ON_RIGHT_FOREARM, ...HIPS_DOWN }],
      [0.15, HIPS_DOWN],
      [0.5, HIPS_RISING],
      [LIFTED_SEC, HIPS_LIFTED],
    ],
    8,
  ),
  mat: { minX: -0.8, maxX: 0.9, minZ: -0.3, maxZ: 0.44 },
  thumbnailTimeSec: LIFTED_SEC,
  camera: { azimuth: -30, elevation: 14 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: { 'side-plank': SIDE_PLANK },
};
