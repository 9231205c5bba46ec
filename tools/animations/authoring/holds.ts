import { MathUtils } from 'three';

import type { Prop } from '../rig/clip';
import { GRIP_IN_HAND } from '../rig/dimensions';
import type { Pose } from '../rig/pose';

/** A prop and the arm channels that hold it. Spread `pose` into the first keyframe. */
export type Hold = { prop: Prop; pose: Pose };

const FIRM_GRIP = 0.95;
/** More than 180, because the rope's middle lags and the hands are ahead of the feet. */
const ROPE_UNDER_FEET_DEG = 200;

export const DUMBBELLS_AT_SIDES: Hold = {
  prop: { type: 'dumbbellPair' },
  pose: { arm: [0, 13, 0, 6], palmRoll: 0, grip: FIRM_GRIP },
};

/** One upright dumbbell, with the hands around its upper head. */
export const DUMBBELL_AT_CHEST: Hold = {
  prop: { type: 'dumbbell', space: 'chest' },
  pose: {
    chestHand: [0.066, 0.325, 0.16],
    chestElbowPole: [0.25, -1, 0],
    chestFingers: [0, 0.7, 0.7],
    chestPalm: [-1, 0, 0],
    grip: 0.35,
    propOffset: [0, -0.07, 0],
    propRotation: [0, 0, 90],
  },
};

export const KETTLEBELL_AT_CHEST: Hold = {
  prop: { type: 'kettlebell', space: 'chest' },
  pose: {
    chestHand: [0.088, 0.352, 0.165],
    chestElbowPole: [0.12, -1, 0],
    chestFingers: [0, 0.55, 0.83],
    chestPalm: [-1, 0, 0],
    grip: FIRM_GRIP,
  },
};

/** Hangs from the left hand with the handle front to back. `propSide: -1` moves it to the right. */
export const KETTLEBELL_IN_ONE_HAND: Hold = {
  prop: { type: 'kettlebell', space: 'world' },
  pose: {
    armLeft: [0, 18, 0, 4],
    gripLeft: FIRM_GRIP,
    propSide: 1,
    propOffset: [0, -0.046, 0],
    propRotation: [0, 90, 0],
  },
};

/** Key `chestHand` with the same x to move the ball. */
export const BALL_AT_CHEST: Hold = {
  prop: { type: 'medicineBall', space: 'chest' },
  pose: {
    chestHand: [0.122, 0.275, 0.165],
    chestElbowPole: [0.55, -1, 0],
    chestFingers: [0, 0.5, 0.87],
    chestPalm: [-1, 0, 0],
    grip: 0.15,
  },
};

export const JUMP_ROPE_AT_HIPS: Hold = {
  prop: { type: 'jumpRope' },
  pose: { arm: [-6, 17, -42, 72], palmRoll: -75, grip: FIRM_GRIP },
};

/** Returns the rope's angle for a `resolvePose`. It is under the feet at `underFeetSec`. */
export function getRopeTurn(timeSec: number, periodSec: number, underFeetSec: number): Pose {
  const turnDeg = (360 * (timeSec - underFeetSec)) / periodSec;
  return { ropeAngle: MathUtils.euclideanModulo(ROPE_UNDER_FEET_DEG + turnDeg, 360) };
}

/** An overhand grip. With `shrug: 1` the arms are straight when the pelvis is 0.895 below. */
export function createBarHold(height: number, z = 0.045): Hold {
  const [, gripY, gripZ] = GRIP_IN_HAND;
  return {
    prop: { type: 'bar', height, z },
    pose: {
      hand: [0.25, height - gripY, z - gripZ],
      elbowPole: [0.7, -0.5, 0.5],
      fingers: [0, 1, 0],
      palm: [0, 0, 1],
      grip: FIRM_GRIP,
    },
  };
}
