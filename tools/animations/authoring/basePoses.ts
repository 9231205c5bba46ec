import { Vector3 } from 'three';

import type { Mat } from '../rig/clip';
import { ANKLE_IN_FOOT, SHIN_LENGTH, THIGH_LENGTH } from '../rig/dimensions';
import type { Foot, Point, Pose, SampledPose } from '../rig/pose';
import { createRotation, DEGREE } from '../rig/transforms';

/** Slightly short of full extension, which keeps the target in reach. */
const STRAIGHT_LEG_LENGTH = THIGH_LENGTH + SHIN_LENGTH - 0.0005;
const BRIDGE_PIVOT = { y: 0.108, z: -0.37, distanceToPelvis: 0.37 };

export const MAT: Mat = { minX: -0.36, maxX: 0.36, minZ: -0.78, maxZ: 0.8 };
export const PRONE_MAT: Mat = { minX: -0.42, maxX: 0.42, minZ: -1.05, maxZ: 0.92 };

/** The trunk of an upright stance over feet at z 0.118. */
export const STANDING = {
  pelvis: [0, 0.7815, 0.035],
  pelvisRotation: [0, 0, 0],
  spine: [0, 0, 0],
  neck: [0, 0, 0],
} as const satisfies Pose;

export const RELAXED_ARMS = { arm: [3, 9, 0, 12], palmRoll: 0, grip: 0.35 } as const satisfies Pose;

export const HANDS_ON_HIPS = {
  chestHand: [0.185, 0.135, -0.015],
  chestElbowPole: [1, 0, -0.4],
  chestFingers: [-0.3, -0.6, 0.75],
  chestPalm: [-1, 0, -0.3],
  grip: 0.2,
} as const satisfies Pose;

/** Orientation of a palm that lies flat on the floor, with the wrist at y 0.022. */
export const FLAT_PALMS = {
  fingers: [0.12, -0.06, 1],
  palm: [0, -1, 0],
  grip: 0,
} as const satisfies Pose;

/** On the back, head towards -Z, knees bent. Add `hand` and FLAT_PALMS to plant the arms. */
export const SUPINE = {
  pelvis: [0, 0.108, 0],
  pelvisRotation: [-90, 0, 0],
  spine: [0, 0, 0],
  neck: [12, 0, 0],
  foot: [0.11, 0, 0.45, 4, 0],
  arm: [-8, 14, 0, 0],
  palmRoll: 90,
  grip: 0.1,
} as const satisfies Pose;

/** Face down, head towards +Z and just off the floor, legs straight, arms overhead. */
export const PRONE = {
  pelvis: [0, 0.108, -0.1],
  pelvisRotation: [90, 0, 0],
  spine: [-4, 0, 0],
  neck: [-14, 0, 0],
  leg: [2, 3, 0, 2],
  ankle: 55,
  arm: [168, 16, 0, 4],
  palmRoll: 90,
  grip: 0.1,
} as const satisfies Pose;

/** A high plank facing +Z. It needs `resolvePose: resolvePlank`. */
export const PLANK = {
  ...FLAT_PALMS,
  incline: 17.7,
  neck: [-10, 0, 0],
  foot: [0.075, 0.017, -0.6, 0, 80],
  hand: [0.2, 0.022, 0.46],
  elbowPole: [0.7, 0.3, -0.8],
} as const satisfies Pose;

function getAnkleOffset(toeOut: number, heelRaise: number): Vector3 {
  return new Vector3(...ANKLE_IN_FOOT).applyQuaternion(createRotation(heelRaise, toeOut));
}

/** Returns the `foot` value that puts the ankle joint at `ankle`. */
export function getFootFromAnkle(ankle: Point, toeOut: number, heelRaise: number): Foot {
  const { x, y, z } = new Vector3(...ankle).sub(getAnkleOffset(toeOut, heelRaise));
  return [x, y, z, toeOut, heelRaise];
}

/** Keeps the body straight from the ankles at `incline` degrees above the floor. */
export function resolvePlank({ footLeft, incline }: SampledPose): Pose {
  const [, footY, footZ, toeOut, heelRaise] = footLeft;
  const ankle = getAnkleOffset(toeOut, heelRaise);
  const y = footY + ankle.y + STRAIGHT_LEG_LENGTH * Math.sin(incline * DEGREE);
  const z = footZ + ankle.z + STRAIGHT_LEG_LENGTH * Math.cos(incline * DEGREE);
  return { pelvis: [0, y, z], pelvisRotation: [90 - incline, 0, 0] };
}

/** Raises the hips of SUPINE about the shoulders by `incline` degrees; 29 is a full bridge. */
export function resolveBridge({ incline }: SampledPose): Pose {
  const y = BRIDGE_PIVOT.y + BRIDGE_PIVOT.distanceToPelvis * Math.sin(incline * DEGREE);
  const z = BRIDGE_PIVOT.z + BRIDGE_PIVOT.distanceToPelvis * Math.cos(incline * DEGREE);
  return { pelvis: [0, y, z], pelvisRotation: [-90 - incline, 0, 0] };
}
