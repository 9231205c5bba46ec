import { Vector3 } from 'three';

import { HEAD_IN_SKULL, NECK_IN_CHEST, SKULL_IN_NECK, SPINE_JOINT_Y } from './dimensions';
import { getLimbChannels, type SampledPose, type Side } from './pose';
import { solveArm, type Arm } from './solveArm';
import { solveLeg, type Leg } from './solveLeg';
import { createChildTransform, createRotation, type Transform } from './transforms';

/** `sign` is 1 on the left and -1 on the right. */
export type BodySide = Arm & Leg & { name: Side; sign: number };

export type Skeleton = {
  pose: SampledPose;
  pelvis: Transform;
  /** Coincides with `pelvis` while the spine is straight. */
  chest: Transform;
  neck: Transform;
  skull: Transform;
  head: Transform;
  sides: readonly [left: BodySide, right: BodySide];
};

export function solveSkeleton(pose: SampledPose): Skeleton {
  const pelvis = {
    origin: new Vector3(...pose.pelvis),
    rotation: createRotation(...pose.pelvisRotation),
  };
  const spine = createChildTransform(pelvis, [0, SPINE_JOINT_Y, 0], createRotation(...pose.spine));
  const chest = createChildTransform(spine, [0, -SPINE_JOINT_Y, 0]);
  const halfNeckRotation = createRotation(...pose.neck.map((angle) => angle / 2));
  const neck = createChildTransform(chest, NECK_IN_CHEST, halfNeckRotation);
  const skull = createChildTransform(neck, SKULL_IN_NECK, halfNeckRotation);
  const head = createChildTransform(skull, HEAD_IN_SKULL);

  const solveSide = (name: Side, sign: number): BodySide => {
    const channels = getLimbChannels(pose, name);
    const arm = solveArm(chest, pose.shrug, channels, sign);
    return { name, sign, ...arm, ...solveLeg(pelvis, channels, sign) };
  };
  const sides = [solveSide('Left', 1), solveSide('Right', -1)] as const;
  return { pose, pelvis, chest, neck, skull, head, sides };
}
