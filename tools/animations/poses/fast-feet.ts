import { getRopeTurn, JUMP_ROPE_AT_HIPS } from '../authoring/holds';
import { joinMotions, mirrorHalfLoop, type Motion } from '../authoring/keyframes';
import { FRAME_RATE, type Clip, type ExerciseAnimation } from '../rig/clip';
import type { Foot, Pose } from '../rig/pose';

// Step durations are whole frame counts, so that repeated steps share rendered frames.
const FAST_TAP_SEC = 4 / FRAME_RATE;
const EASY_TAP_SEC = 14 / FRAME_RATE;
const FAST_ROPE_STEP_SEC = 10 / FRAME_RATE;
const EASY_ROPE_STEP_SEC = 16 / FRAME_RATE;
const FAST_ROPE_STRIDE_COUNT = 3;
const ROPE_FLIGHT_SEC = 0.2;

/** A stride is `step` on one side and then on the other. */
function createStrides(step: Motion, strideCount: number): Motion[] {
  return Array.from({ length: strideCount }, () => mirrorHalfLoop(step));
}

function getTappingFoot(y: number, heelRaise: number): Foot {
  return [0.17, y, 0.118, 12, heelRaise];
}

const LOW_STANCE: Pose = {
  pelvis: [0, 0.655, -0.04],
  pelvisRotation: [28, 0, 0],
  neck: [-20, 0, 0],
  foot: getTappingFoot(0, 24),
  kneeOut: 6,
  arm: [34, 18, 4, 92],
  grip: 0.7,
};
const LEFT_FOOT_UP: Pose = {
  pelvis: [-0.008, 0.662, -0.04],
  footLeft: getTappingFoot(0.075, 30),
  armLeft: [22, 18, 4, 92],
  armRight: [46, 18, 4, 92],
};

function createTap(durationSec: number): Motion {
  return {
    durationSec,
    keyframes: [
      [0, LOW_STANCE],
      [durationSec / 2, LEFT_FOOT_UP],
    ],
  };
}

const FAST_FEET: Clip = {
  ...joinMotions(
    ...createStrides(createTap(FAST_TAP_SEC), 7),
    ...createStrides(createTap(EASY_TAP_SEC), 2),
  ),
  thumbnailTimeSec: FAST_TAP_SEC / 2,
  camera: { azimuth: -42, elevation: 10 },
};

function getRunningFoot(y: number, heelRaise: number): Foot {
  return [0.08, y, 0.118, 4, heelRaise];
}

/** Hops from the left foot to the right, with the flight in the middle of the step. */
function createRopeStep(durationSec: number): Motion {
  const takeOffSec = (durationSec - ROPE_FLIGHT_SEC) / 2;
  const landingSec = takeOffSec + ROPE_FLIGHT_SEC;
  return {
    durationSec,
    keyframes: [
      [0, { ...JUMP_ROPE_AT_HIPS.pose, pelvis: [0.012, 0.77, 0.05], pelvisRotation: [6, 0, 0] }],
      [0, { footLeft: getRunningFoot(0, 12), footRight: getRunningFoot(0.13, 34) }],
      [takeOffSec, { pelvis: [0.008, 0.808, 0.05], footLeft: getRunningFoot(0, 26) }],
      [landingSec, { pelvis: [-0.008, 0.808, 0.05], footRight: getRunningFoot(0, 24) }],
    ],
    flights: [[takeOffSec, landingSec]],
  };
}

/** The rope turns once per step and passes under the feet in the middle of each flight. */
function resolveRope(timeSec: number): Pose {
  const easyStartSec = 2 * FAST_ROPE_STRIDE_COUNT * FAST_ROPE_STEP_SEC;
  return timeSec < easyStartSec
    ? getRopeTurn(timeSec, FAST_ROPE_STEP_SEC, FAST_ROPE_STEP_SEC / 2)
    : getRopeTurn(timeSec - easyStartSec, EASY_ROPE_STEP_SEC, EASY_ROPE_STEP_SEC / 2);
}

const ROPE_FAST_FEET: Clip = {
  ...joinMotions(
    ...createStrides(createRopeStep(FAST_ROPE_STEP_SEC), FAST_ROPE_STRIDE_COUNT),
    ...createStrides(createRopeStep(EASY_ROPE_STEP_SEC), 2),
  ),
  prop: JUMP_ROPE_AT_HIPS.prop,
  resolvePose: (_, timeSec) => resolveRope(timeSec),
  thumbnailTimeSec: 0.3,
  camera: { azimuth: -35, elevation: 10 },
};

export const ANIMATION: ExerciseAnimation = {
  athlete: 'puffs',
  clips: { 'fast-feet': FAST_FEET, 'fast-feet-jump-rope': ROPE_FAST_FEET },
};
