import { BAND_BETWEEN_HANDS } from '../authoring/bands';
import { STANDING } from '../authoring/basePoses';
import { createRepetition } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import { SHOULDER_IN_CHEST } from '../rig/dimensions';
import type { Pose, SampledPose } from '../rig/pose';
import { DEGREE } from '../rig/transforms';

const CIRCLE_SEC = 1.6;
/** Angle between the arm and the line through both shoulders. */
const CONE_ANGLE_DEG = 32;
const SHOULDER_TO_WRIST = 0.459;

const STANCE: Pose = { ...STANDING, pelvis: [0, 0.778, 0.04], foot: [0.14, 0, 0.118, 10, 0] };

/** Moves each wrist forwards, down, back and up around the line through both shoulders. */
function resolveCircle(_: SampledPose, timeSec: number): Pose {
  const phase = (2 * Math.PI * timeSec) / CIRCLE_SEC;
  const radius = Math.sin(CONE_ANGLE_DEG * DEGREE);
  const x = Math.cos(CONE_ANGLE_DEG * DEGREE);
  const y = -radius * Math.sin(phase);
  const z = radius * Math.cos(phase);
  const [shoulderX, shoulderY, shoulderZ] = SHOULDER_IN_CHEST;
  return {
    chestHand: [
      shoulderX + SHOULDER_TO_WRIST * x,
      shoulderY + SHOULDER_TO_WRIST * y,
      shoulderZ + SHOULDER_TO_WRIST * z,
    ],
    chestFingers: [x, y, z],
  };
}

const ARM_CIRCLES: Clip = {
  durationSec: 2 * CIRCLE_SEC,
  keyframes: [[0, { ...STANCE, chestElbowPole: [0, -0.3, -1], chestPalm: [0, -1, 0], grip: 0.05 }]],
  resolvePose: resolveCircle,
  thumbnailTimeSec: 1.55,
  camera: { azimuth: -30, elevation: 12 },
};

const BAND_PULL_APART: Clip = {
  ...createRepetition({
    constant: { ...STANCE, palmRoll: 90, grip: 0.95 },
    start: { arm: [80, 7, 0, 8] },
    end: { arm: [76, 72, 0, 6] },
  }),
  prop: BAND_BETWEEN_HANDS,
  thumbnailTimeSec: 0.9,
  camera: { azimuth: -26, elevation: 14 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'bun',
  clips: { 'arm-circles': ARM_CIRCLES, 'arm-circles-bands': BAND_PULL_APART },
};
