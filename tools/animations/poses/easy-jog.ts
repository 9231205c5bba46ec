import { getRopeTurn, JUMP_ROPE_AT_HIPS } from '../authoring/holds';
import { joinMotions, mirrorHalfLoop, type Motion } from '../authoring/keyframes';
import type { Clip, ExerciseAnimation } from '../rig/clip';
import type { Pose } from '../rig/pose';

const STEP_SEC = 0.4;
const TAKE_OFF_SEC = 0.11;
const LANDING_SEC = 0.29;

const LEFT_STANCE: Pose = {
  pelvis: [0.014, 0.757, 0.045],
  pelvisRotation: [5, 0, 0],
  neck: [-4, 0, 0],
  footLeft: [0.08, 0, 0.118, 4, 4],
  footRight: [0.08, 0.18, 0.118, 4, 38],
};

const LEFT_ARM_FORWARD: Pose = {
  spine: [0, -7, 0],
  neck: [-4, 7, 0],
  armLeft: [30, 9, 14, 96],
  armRight: [-36, 12, 6, 80],
  grip: 0.75,
};

function createJog(arms: Pose): Motion {
  const stride = mirrorHalfLoop({
    durationSec: STEP_SEC,
    keyframes: [
      [0, { ...LEFT_STANCE, ...arms }],
      [TAKE_OFF_SEC, { pelvis: [0.008, 0.807, 0.048], footLeft: [0.08, 0, 0.118, 4, 26] }],
      [LANDING_SEC, { pelvis: [-0.008, 0.803, 0.048], footRight: [0.08, 0, 0.118, 4, 22] }],
    ],
    flights: [[TAKE_OFF_SEC, LANDING_SEC]],
  });
  return joinMotions(stride, stride, stride);
}

const JOG: Clip = {
  ...createJog(LEFT_ARM_FORWARD),
  thumbnailTimeSec: 0.43,
  camera: { azimuth: -55, elevation: 10 },
};

/** The rope turns once per two steps and passes under the feet in the middle of a flight. */
const ROPE_JOG: Clip = {
  ...createJog(JUMP_ROPE_AT_HIPS.pose),
  prop: JUMP_ROPE_AT_HIPS.prop,
  resolvePose: (_, timeSec) => getRopeTurn(timeSec, 2 * STEP_SEC, (TAKE_OFF_SEC + LANDING_SEC) / 2),
  thumbnailTimeSec: 0.47,
  camera: { azimuth: -35, elevation: 10 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: { 'easy-jog': JOG, 'easy-jog-jump-rope': ROPE_JOG },
};
