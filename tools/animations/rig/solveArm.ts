import { Quaternion, Vector3 } from 'three';

import {
  FOREARM_LENGTH,
  GRIP_IN_HAND,
  SHOULDER_IN_CHEST,
  SHRUG_OFFSET,
  UPPER_ARM_LENGTH,
} from './dimensions';
import { createBallJointRotation, solveTwoBones } from './kinematics';
import type { LimbChannels, Point } from './pose';
import {
  blendTransforms,
  createBasis,
  createChildTransform,
  createRotation,
  DEGREE,
  mirrorPoint,
  transformDirection,
  transformPoint,
  type Transform,
} from './transforms';

const WORLD: Transform = { origin: new Vector3(), rotation: new Quaternion() };

export type Arm = {
  shoulder: Vector3;
  elbow: Vector3;
  /** Origin at the wrist, +Y along the fingers and +Z out of the palm. */
  hand: Transform;
  /** Centre of a handle in the closed hand. */
  gripPoint: Vector3;
  grip: number;
  armReachExcess: number;
};

type ArmTarget = { hand: Transform; elbowPole: Vector3 };
type HandChannels = Pick<LimbChannels, 'hand' | 'elbowPole' | 'fingers' | 'palm'>;

function getTargetFromAngles(shoulder: Transform, channels: LimbChannels, sign: number): ArmTarget {
  const shoulderRotation = createBallJointRotation(channels.arm, sign);
  const upperArm = createChildTransform(shoulder, [0, 0, 0], shoulderRotation);
  const elbowRotation = createRotation(-channels.arm[3]);
  const forearm = createChildTransform(upperArm, [0, -UPPER_ARM_LENGTH, 0], elbowRotation);
  const roll = channels.palmRoll * DEGREE;
  const palm = transformDirection(forearm, [-sign * Math.cos(roll), 0, -Math.sin(roll)]);
  return {
    hand: {
      origin: transformPoint(forearm, [0, -FOREARM_LENGTH, 0]),
      rotation: createBasis(transformDirection(forearm, [0, -1, 0]), palm),
    },
    elbowPole: transformDirection(upperArm, [0, 0, -1]),
  };
}

function getTargetInSpace(space: Transform, channels: HandChannels, sign: number): ArmTarget {
  const getDirection = (point: Point): Vector3 =>
    transformDirection(space, mirrorPoint(point, sign));
  return {
    hand: {
      origin: getDirection(channels.hand).add(space.origin),
      rotation: createBasis(getDirection(channels.fingers), getDirection(channels.palm)),
    },
    elbowPole: getDirection(channels.elbowPole).normalize(),
  };
}

function blendTargets(from: ArmTarget, to: ArmTarget, weight: number): ArmTarget {
  return {
    hand: blendTransforms(from.hand, to.hand, weight),
    elbowPole: from.elbowPole.clone().lerp(to.elbowPole, weight),
  };
}

export function solveArm(
  chest: Transform,
  shrug: number,
  channels: LimbChannels,
  sign: number,
): Arm {
  const shoulder = createChildTransform(chest, mirrorPoint(SHOULDER_IN_CHEST, sign));
  shoulder.origin.addScaledVector(
    transformDirection(chest, mirrorPoint(SHRUG_OFFSET, sign)),
    shrug,
  );
  const chestChannels = {
    hand: channels.chestHand,
    elbowPole: channels.chestElbowPole,
    fingers: channels.chestFingers,
    palm: channels.chestPalm,
  };
  const bodyTarget = blendTargets(
    getTargetFromAngles(shoulder, channels, sign),
    getTargetInSpace(chest, chestChannels, sign),
    channels.chestHandWeight,
  );
  const worldTarget = getTargetInSpace(WORLD, channels, sign);
  const target = blendTargets(bodyTarget, worldTarget, channels.handWeight);
  const lengths = [UPPER_ARM_LENGTH, FOREARM_LENGTH] as const;
  const bones = solveTwoBones(shoulder.origin, target.hand.origin, lengths, target.elbowPole);
  const hand = { origin: bones.end, rotation: target.hand.rotation };
  return {
    shoulder: shoulder.origin,
    elbow: bones.middle,
    hand,
    gripPoint: transformPoint(hand, GRIP_IN_HAND),
    grip: channels.grip,
    armReachExcess: bones.reachExcess,
  };
}
