import { appendReverse } from '../authoring/appendReverse';
import { HANDS_ON_HIPS, STANDING } from '../authoring/basePoses';
import { DUMBBELLS_AT_SIDES, KETTLEBELL_AT_CHEST } from '../authoring/holds';
import { mirrorHalfLoop } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation, Keyframe } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

const SIDE_DURATION_SEC = 2.8;
const LIFT_OFF_SEC = 0.1;
const TOUCHDOWN_SEC = 0.76;
const BOTTOM_SEC = 1.32;
const LEAN_DEG = 9;
const FOOT_X = 0.09;
const REAR_FOOT_Z = -0.64;
const STANCE_FOOT: Foot = [FOOT_X, 0, 0.118, 3, 0];

const TRUNK_KEYS: Keyframe[] = [
  [LIFT_OFF_SEC, STANDING],
  [0.44, { pelvis: [0.025, 0.745, -0.06] }],
  [TOUCHDOWN_SEC, { pelvis: [0.01, 0.635, -0.225], pelvisRotation: [LEAN_DEG, 0, 0] }],
  [BOTTOM_SEC, { pelvis: [0, 0.44, -0.28], pelvisRotation: [LEAN_DEG, 0, 0], neck: [-7, 0, 0] }],
];

const STEP_KEYS: Keyframe[] = [
  [LIFT_OFF_SEC, { footRight: STANCE_FOOT }],
  [0.19, { footRight: [FOOT_X, 0.016, 0.118, 3, 12] }],
  [0.44, { footRight: [FOOT_X, 0.06, -0.24, 0, 35] }],
  [0.68, { footRight: [FOOT_X, 0.018, REAR_FOOT_Z, 0, 50] }],
  [TOUCHDOWN_SEC, { footRight: [FOOT_X, 0, REAR_FOOT_Z, 0, 52] }],
  [BOTTOM_SEC, { footRight: [FOOT_X, 0, REAR_FOOT_Z, 0, 66] }],
];

function createLunge(arms: Pose, leaningArms = arms): Clip {
  const descent: Keyframe[] = [
    [0, { ...STANDING, ...arms, foot: STANCE_FOOT }],
    ...TRUNK_KEYS,
    ...STEP_KEYS,
    [LIFT_OFF_SEC, arms],
    [TOUCHDOWN_SEC, leaningArms],
  ];
  return {
    ...mirrorHalfLoop(appendReverse(descent, SIDE_DURATION_SEC)),
    thumbnailTimeSec: BOTTOM_SEC,
    camera: { azimuth: -62, elevation: 10 },
  };
}

const VERTICAL_ARMS: Pose = { arm: [LEAN_DEG, 13, 0, 6] };

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: {
    'reverse-lunge': createLunge(HANDS_ON_HIPS),
    'reverse-lunge-dumbbells': {
      ...createLunge(DUMBBELLS_AT_SIDES.pose, VERTICAL_ARMS),
      prop: DUMBBELLS_AT_SIDES.prop,
    },
    'reverse-lunge-kettlebell': {
      ...createLunge(KETTLEBELL_AT_CHEST.pose),
      prop: KETTLEBELL_AT_CHEST.prop,
    },
  },
};
