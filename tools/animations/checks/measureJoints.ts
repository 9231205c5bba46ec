import { Vector3 } from 'three';

import type { BodySide, Skeleton } from '../rig/skeleton';
import { DEGREE, transformDirection, transformPoint } from '../rig/transforms';
import { MM_PER_METRE, type Measurement } from './measurement';

const GROUNDED_FOOT_MAX_Y = 0.009;
const GROUNDED_WRIST_MAX_Y = 0.03;
const FLAT_FOOT_MAX_ANKLE_Y = 0.09;
const MAX_FOOT_STAGGER = 0.01;
const MIDFOOT = [0, 0, -0.06] as const;
/** Shares of the body mass. Limb segments are counted once per side. */
const TRUNK_MASS = { head: 0.09, chest: 0.25, pelvis: 0.22 };
const LIMB_MASS = { thigh: 0.11, shin: 0.045, foot: 0.015, upperArm: 0.028, forearm: 0.022 };
const SEGMENT_CENTER_RATIO = 0.45;

function getSlideMm(before: Vector3, after: Vector3, maxY: number): number {
  if (before.y > maxY || after.y > maxY) return 0;
  return MM_PER_METRE * after.clone().sub(before).setY(0).length();
}

/** `previous` is the same side one frame earlier. */
export function measureSide(side: BodySide, previous: BodySide): Measurement[] {
  const { name, foot, hand } = side;
  const shin = side.knee.clone().sub(side.ankle);
  const forearm = hand.origin.clone().sub(side.elbow);
  const footSlide = getSlideMm(previous.foot.origin, foot.origin, GROUNDED_FOOT_MAX_Y);
  const handSlide = getSlideMm(previous.hand.origin, hand.origin, GROUNDED_WRIST_MAX_Y);
  const dorsiflexion = 90 - shin.angleTo(transformDirection(foot, [0, 0, 1])) / DEGREE;
  const wristBend = forearm.angleTo(transformDirection(hand, [0, 1, 0])) / DEGREE;
  return [
    { check: 'reachMm', value: MM_PER_METRE * side.legReachExcess, subject: `leg${name}` },
    { check: 'reachMm', value: MM_PER_METRE * side.armReachExcess, subject: `arm${name}` },
    { check: 'slideMm', value: footSlide, subject: `foot${name}` },
    { check: 'slideMm', value: handSlide, subject: `hand${name}` },
    { check: 'dorsiflexionDeg', value: dorsiflexion, subject: `foot${name}` },
    { check: 'wristBendDeg', value: wristBend, subject: `hand${name}` },
  ];
}

function getCenterOfMass({ head, chest, pelvis, sides }: Skeleton): Vector3 {
  const center = new Vector3()
    .addScaledVector(head.origin, TRUNK_MASS.head)
    .addScaledVector(transformPoint(chest, [0, 0.3, 0]), TRUNK_MASS.chest)
    .addScaledVector(transformPoint(pelvis, [0, 0.07, 0]), TRUNK_MASS.pelvis);
  const addSegment = (start: Vector3, end: Vector3, mass: number): void => {
    center.addScaledVector(start.clone().lerp(end, SEGMENT_CENTER_RATIO), mass);
  };
  for (const side of sides) {
    addSegment(side.hip, side.knee, LIMB_MASS.thigh);
    addSegment(side.knee, side.ankle, LIMB_MASS.shin);
    addSegment(side.ankle, side.foot.origin, LIMB_MASS.foot);
    addSegment(side.shoulder, side.elbow, LIMB_MASS.upperArm);
    addSegment(side.elbow, side.hand.origin, LIMB_MASS.forearm);
  }
  return center;
}

/** Measures only stances with both feet flat and side by side, and no hand planted. */
export function measureBalance(skeleton: Skeleton): Measurement[] {
  const { pose, sides } = skeleton;
  const [left, right] = sides;
  const isFreeStanding =
    sides.every((side) => side.ankle.y < FLAT_FOOT_MAX_ANKLE_Y) &&
    Math.abs(left.foot.origin.z - right.foot.origin.z) < MAX_FOOT_STAGGER &&
    pose.handWeightLeft + pose.handWeightRight === 0;
  if (!isFreeStanding) return [];
  const offset = getCenterOfMass(skeleton).z - transformPoint(left.foot, MIDFOOT).z;
  const subject = offset > 0 ? 'forwards' : 'backwards';
  return [{ check: 'balanceMm', value: MM_PER_METRE * Math.abs(offset), subject }];
}
