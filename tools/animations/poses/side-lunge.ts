import { appendReverse } from '../authoring/appendReverse';
import { getFootFromAnkle, STANDING } from '../authoring/basePoses';
import { KETTLEBELL_AT_CHEST, type Hold } from '../authoring/holds';
import { createStep, mirrorHalfLoop } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation, Keyframe } from '../rig/clip';
import { ANKLE_IN_FOOT, HIP_OFFSET_X } from '../rig/dimensions';
import type { Foot, Point, Pose, SampledPose } from '../rig/pose';

const SIDE_DURATION_SEC = 2.6;
const LIFT_OFF_SEC = 0.08;
const TOUCHDOWN_SEC = 0.66;
const BOTTOM_SEC = 1.2;
const TRAILING_LEG_LENGTH = 0.697;
const STANCE_ANKLE: Point = [0.085, ANKLE_IN_FOOT[1], 0];
const STANCE_FOOT = getFootFromAnkle(STANCE_ANKLE, 8, 0);
const WIDE_FOOT: Foot = [0.66, 0, 0.118, 14, 0];

const HANDS_TOGETHER: Pose = {
  chestHand: [0.05, 0.27, 0.2],
  chestElbowPole: [0.6, -1, 0],
  chestFingers: [-0.2, 0.7, 0.7],
  chestPalm: [-1, 0, 0],
  grip: 0.6,
};

/** Horizontal, because the hands hide an upright dumbbell from a front camera. */
const DUMBBELL_ACROSS_CHEST: Hold = {
  prop: { type: 'dumbbell', space: 'chest' },
  pose: {
    chestHand: [0.1, 0.255, 0.135],
    chestElbowPole: [0.4, -1, 0],
    chestFingers: [-0.15, 0.35, 0.94],
    chestPalm: [0, 0.94, -0.35],
    grip: 0.4,
    propOffset: [0, 0.03, -0.008],
  },
};

// resolveTrailingLeg replaces the pelvis heights.
const DESCENT_KEYS: Keyframe[] = [
  [LIFT_OFF_SEC, STANDING],
  [TOUCHDOWN_SEC, { pelvis: [0.32, 0.7, 0], pelvisRotation: [12, 0, 0] }],
  [BOTTOM_SEC, { pelvis: [0.525, 0.5, -0.115], pelvisRotation: [40, 0, 0] }],
  [BOTTOM_SEC, { spine: [-5, 0, 0], neck: [-24, 0, 0] }],
  ...createStep({
    side: 'Left',
    from: STANCE_FOOT,
    to: WIDE_FOOT,
    startSec: LIFT_OFF_SEC,
    endSec: TOUCHDOWN_SEC,
    height: 0.08,
  }),
];

/** Sets the pelvis to the height at which the trailing leg is straight. */
function resolveTrailingLeg({ pelvis: [x, , z] }: SampledPose): Pose {
  const [ankleX, ankleY, ankleZ] = STANCE_ANKLE;
  const floorDistance = Math.hypot(Math.abs(x) - HIP_OFFSET_X + ankleX, z - ankleZ);
  return { pelvis: [x, ankleY + Math.sqrt(TRAILING_LEG_LENGTH ** 2 - floorDistance ** 2), z] };
}

function createSideLunge({ pose, prop }: Partial<Hold>): Clip {
  const start: Keyframe = [0, { ...STANDING, ...pose, foot: STANCE_FOOT }];
  return {
    ...mirrorHalfLoop(appendReverse([start, ...DESCENT_KEYS], SIDE_DURATION_SEC)),
    resolvePose: resolveTrailingLeg,
    prop,
    thumbnailTimeSec: BOTTOM_SEC,
    camera: { azimuth: -14, elevation: 10 },
  };
}

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: {
    'side-lunge': createSideLunge({ pose: HANDS_TOGETHER }),
    'side-lunge-dumbbells': createSideLunge(DUMBBELL_ACROSS_CHEST),
    'side-lunge-kettlebell': createSideLunge(KETTLEBELL_AT_CHEST),
  },
};
