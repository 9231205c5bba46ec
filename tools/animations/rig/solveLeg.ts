import { MathUtils, Vector3 } from 'three';

import { ANKLE_IN_FOOT, HIP_OFFSET_X, SHIN_LENGTH, THIGH_LENGTH } from './dimensions';
import { createBallJointRotation, solveTwoBones } from './kinematics';
import type { LimbChannels } from './pose';
import {
  blendTransforms,
  createChildTransform,
  createRotation,
  DEGREE,
  transformDirection,
  transformPoint,
  type Transform,
} from './transforms';

const MAX_TOE_BEND_DEG = 62;
/** Height of the ball of the foot above which the toes cannot touch the floor. */
const TOE_CLEARANCE = 0.11;
/** The toes straighten over these ranges, as the foot turns onto its laces or onto its side. */
const LACES_DOWN_RANGE_DEG = [100, 130] as const;
const SIDEWAYS_RANGE = [0.5, 0.8] as const;

export type Leg = {
  hip: Vector3;
  knee: Vector3;
  ankle: Vector3;
  /** Origin on the sole under the ball, +Z towards the toes. */
  foot: Transform;
  toes: Transform;
  legReachExcess: number;
};

function getAnkleFromFoot(channels: LimbChannels, sign: number): Transform {
  const [x, y, z, toeOut, heelRaise] = channels.foot;
  const rotation = createRotation(0, sign * toeOut, -sign * channels.footRoll);
  rotation.multiply(createRotation(heelRaise));
  return createChildTransform({ origin: new Vector3(sign * x, y, z), rotation }, ANKLE_IN_FOOT);
}

function getAnkleFromAngles(pelvis: Transform, channels: LimbChannels, sign: number): Transform {
  const hipRotation = createBallJointRotation(channels.leg, sign);
  const thigh = createChildTransform(pelvis, [sign * HIP_OFFSET_X, 0, 0], hipRotation);
  const shin = createChildTransform(thigh, [0, -THIGH_LENGTH, 0], createRotation(channels.leg[3]));
  return createChildTransform(shin, [0, -SHIN_LENGTH, 0], createRotation(channels.ankle));
}

/** Returns the bend that keeps the toes on the floor while the heel rises. */
function getToeBendDeg(foot: Transform): number {
  const forward = transformDirection(foot, [0, 0, 1]);
  const pitch = Math.atan2(-forward.y, transformDirection(foot, [0, 1, 0]).y) / DEGREE;
  const freePitch = Math.asin(MathUtils.clamp(foot.origin.y / TOE_CLEARANCE, 0, 1)) / DEGREE;
  const sideways = Math.abs(transformDirection(foot, [1, 0, 0]).y);
  return (
    MathUtils.clamp(pitch - freePitch, 0, MAX_TOE_BEND_DEG) *
    (1 - MathUtils.smoothstep(pitch, ...LACES_DOWN_RANGE_DEG)) *
    (1 - MathUtils.smoothstep(sideways, ...SIDEWAYS_RANGE))
  );
}

export function solveLeg(pelvis: Transform, channels: LimbChannels, sign: number): Leg {
  const hip = transformPoint(pelvis, [sign * HIP_OFFSET_X, 0, 0]);
  const target = blendTransforms(
    getAnkleFromFoot(channels, sign),
    getAnkleFromAngles(pelvis, channels, sign),
    channels.legWeight,
  );
  // A pole perpendicular to the foot's lateral axis keeps the knee over the toes in any posture.
  const axis = target.origin.clone().sub(hip).normalize();
  const pole = axis.clone().cross(transformDirection(target, [1, 0, 0]));
  pole.applyAxisAngle(axis, -sign * channels.kneeOut * DEGREE);
  const bones = solveTwoBones(hip, target.origin, [THIGH_LENGTH, SHIN_LENGTH], pole);
  const foot = {
    origin: bones.end.clone().sub(transformDirection(target, ANKLE_IN_FOOT)),
    rotation: target.rotation,
  };
  return {
    hip,
    knee: bones.middle,
    ankle: bones.end,
    foot,
    toes: createChildTransform(foot, [0, 0, 0], createRotation(-getToeBendDeg(foot))),
    legReachExcess: bones.reachExcess,
  };
}
