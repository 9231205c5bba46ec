import type { Quaternion, Vector3 } from 'three';

import type { LimbAngles } from './pose';
import { createRotation } from './transforms';

/** Keeps a fully extended limb's bend direction defined. */
const EXTENSION_MARGIN = 1e-5;

export type TwoBoneSolution = { middle: Vector3; end: Vector3; reachExcess: number };

/** Solves by the law of cosines. A target out of reach is clamped and reported as reachExcess. */
export function solveTwoBones(
  root: Vector3,
  target: Vector3,
  [upperLength, lowerLength]: readonly [number, number],
  pole: Vector3,
): TwoBoneSolution {
  const targetDistance = root.distanceTo(target);
  const length = Math.min(targetDistance, upperLength + lowerLength - EXTENSION_MARGIN);
  const axis = target.clone().sub(root).normalize();
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + length ** 2) / (2 * length);
  const bendOffset = Math.sqrt(Math.max(0, upperLength ** 2 - axialOffset ** 2));
  const bend = pole.clone().projectOnPlane(axis).setLength(bendOffset);
  return {
    middle: root.clone().addScaledVector(axis, axialOffset).add(bend),
    end: root.clone().addScaledVector(axis, length),
    reachExcess: targetDistance - length,
  };
}

/** Returns the rotation of a hip or shoulder joint. */
export function createBallJointRotation(angles: LimbAngles, sign: number): Quaternion {
  const [flexion, abduction, twist] = angles;
  return createRotation(-flexion, 0, sign * abduction).multiply(createRotation(0, -sign * twist));
}
