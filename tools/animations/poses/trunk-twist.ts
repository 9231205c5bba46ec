import { BALL_AT_CHEST } from '../authoring/holds';
import { createRepetition, mirrorHalfLoop, mirrorPose } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

/** The loose arms reach the end of their swing this long after the trunk does. */
const ARM_LAG_SEC = 0.2;

const WIDE_STANCE: Pose = { pelvis: [0, 0.757, 0.035], foot: [0.25, 0, 0.118, 16, 0], kneeOut: 10 };
const TURNED_LEFT: Pose = { pelvisRotation: [2, 22, 0], spine: [0, 36, 0], neck: [0, 12, 0] };

const HELICOPTER_TWIST: Clip = {
  ...mirrorHalfLoop({
    durationSec: 1.3,
    keyframes: [
      [0, { ...WIDE_STANCE, ...TURNED_LEFT, palmRoll: 30, grip: 0.15 }],
      [0, { armLeft: [-52, 62, 0, 12], armRight: [72, 36, 45, 24] }],
      [ARM_LAG_SEC, { armLeft: [-56, 54, 0, 12], armRight: [74, 20, 55, 34] }],
      [0.75, { arm: [10, 78, 10, 14] }],
    ],
  }),
  thumbnailTimeSec: 0.97,
  camera: { azimuth: 0, elevation: 16 },
};

const BALL_TURNED_LEFT: Pose = { ...TURNED_LEFT, neck: [18, 0, 0] };

const BALL_TWIST: Clip = {
  ...createRepetition({
    constant: { ...WIDE_STANCE, ...BALL_AT_CHEST.pose, chestHand: [0.122, 0.23, 0.2] },
    start: BALL_TURNED_LEFT,
    end: mirrorPose(BALL_TURNED_LEFT),
  }),
  prop: BALL_AT_CHEST.prop,
  thumbnailTimeSec: 0,
  camera: { azimuth: 0, elevation: 10 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'curls',
  clips: { 'trunk-twist': HELICOPTER_TWIST, 'trunk-twist-medicine-ball': BALL_TWIST },
};
