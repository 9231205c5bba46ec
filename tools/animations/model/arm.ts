import { Vector3 } from 'three';

import type { BodySide } from '../rig/skeleton';
import { transformPoint } from '../rig/transforms';
import { Capsule } from './Capsule';
import { getLength, smoothMin, smoothStep } from './fields';
import { LocalSpace } from './LocalSpace';
import type { Material } from './materials';
import type { Part } from './part';

const UPPER_ARM = { startRadius: 0.039, endRadius: 0.034, bulge: 0.003 };
const FOREARM = { startRadius: 0.033, endRadius: 0.022, bulge: 0.004 };
const ELBOW_BLEND = 0.006;
/** The hand repeats the end of the forearm, slightly inset, so that the wrist blends. */
const WRIST = { length: 0.03, inset: 0.0003 };
const HAND_BLEND = 0.008;

// Hand coordinates: +Y along the fingers, +Z out of the palm and +X towards the thumb.
const PALM = { y: 0.042, halfLength: 0.022, halfWidth: 0.011, radius: 0.0195 };
const PALM_WIDENING = { amount: 0.01, startY: 0.01, endY: 0.06 };
const PALM_THINNING = { amount: 0.006, startY: 0.015, endY: 0.07 };
const FINGERS = [
  { x: 0.0255, y: 0.068, length: 0.029 },
  { x: 0.0085, y: 0.07, length: 0.032 },
  { x: -0.0085, y: 0.068, length: 0.03 },
  { x: -0.0255, y: 0.066, length: 0.024 },
];
const FINGER_SPREAD = 0.16;
const FINGER_BASE = { startRadius: 0.0105, endRadius: 0.01, curlRad: 1.25 };
const FINGER_TIP = { startRadius: 0.01, endRadius: 0.0092, curlRad: 2.9, lengthRatio: 0.9 };
const THUMB_ROOT = new Vector3(0.016, 0.02, 0.002);
const THUMB_JOINT = {
  open: new Vector3(0.048, 0.043, 0.002),
  shut: new Vector3(0.04, 0.042, 0.024),
};
const THUMB_END = { open: new Vector3(0.062, 0.066, 0.003), shut: new Vector3(0.025, 0.062, 0.04) };
const THUMB_BASE = { startRadius: 0.016, endRadius: 0.0115 };
const THUMB_TIP = { startRadius: 0.0115, endRadius: 0.0102 };

function createDigits(grip: number): Capsule[] {
  const fingers = FINGERS.flatMap(({ x, y, length }) => {
    const spread = x * FINGER_SPREAD * (1 - grip);
    const getOffset = (boneLength: number, angle: number): Vector3 =>
      new Vector3(spread, boneLength * Math.cos(angle), boneLength * Math.sin(angle));
    const knuckle = new Vector3(x, y, 0);
    const joint = getOffset(length, grip * FINGER_BASE.curlRad).add(knuckle);
    const tip = getOffset(length * FINGER_TIP.lengthRatio, grip * FINGER_TIP.curlRad).add(joint);
    return [new Capsule(knuckle, joint, FINGER_BASE), new Capsule(joint, tip, FINGER_TIP)];
  });
  const thumbJoint = THUMB_JOINT.open.clone().lerp(THUMB_JOINT.shut, grip);
  const thumbEnd = THUMB_END.open.clone().lerp(THUMB_END.shut, grip);
  return [
    ...fingers,
    new Capsule(THUMB_ROOT, thumbJoint, THUMB_BASE),
    new Capsule(thumbJoint, thumbEnd, THUMB_TIP),
  ];
}

function measureHand(digits: Capsule[], x: number, y: number, z: number): number {
  const widening = PALM_WIDENING.amount * smoothStep(PALM_WIDENING.startY, PALM_WIDENING.endY, y);
  const thinning = PALM_THINNING.amount * smoothStep(PALM_THINNING.startY, PALM_THINNING.endY, y);
  const palmX = Math.max(0, Math.abs(x) - PALM.halfWidth - widening);
  const palmY = Math.max(0, Math.abs(y - PALM.y) - PALM.halfLength);
  const palm = getLength(palmX, palmY, z) - PALM.radius + thinning;
  let nearestDigit = 1;
  for (const digit of digits) nearestDigit = Math.min(nearestDigit, digit.getDistance(x, y, z));
  return smoothMin(palm, nearestDigit, HAND_BLEND);
}

export function buildArmParts(side: BodySide, skin: Material): Part[] {
  const upperArm = new Capsule(side.shoulder, side.elbow, UPPER_ARM);
  const forearm = new Capsule(side.elbow, side.hand.origin, FOREARM);
  const space = new LocalSpace(side.hand, -side.sign);
  const digits = createDigits(side.grip);
  return [
    {
      name: `arm${side.name}`,
      center: side.elbow,
      radius: 0.3,
      getDistance: (x, y, z) =>
        smoothMin(upperArm.getDistance(x, y, z), forearm.getDistance(x, y, z), ELBOW_BLEND),
      getMaterial: () => skin,
    },
    {
      name: `hand${side.name}`,
      center: transformPoint(side.hand, [0, 0.05, 0]),
      radius: 0.105,
      getDistance: (x, y, z) => {
        const localX = space.x.project(x, y, z);
        const hand = measureHand(
          digits,
          localX,
          space.y.project(x, y, z),
          space.z.project(x, y, z),
        );
        const cut = forearm.length - WRIST.length - forearm.getAxialOffset(x, y, z);
        const wrist = Math.max(forearm.getDistance(x, y, z), cut) + WRIST.inset;
        return smoothMin(hand, wrist, HAND_BLEND);
      },
      getMaterial: () => skin,
    },
  ];
}
