import { getLength, smoothMax, smoothMin } from './fields';
import { GEAR, STEEL, TRIM } from './materials';
import type { RigidShape } from './part';

const DUMBBELL_HANDLE = { halfLength: 0.08, radius: 0.012, visibleHalfLength: 0.056 };
const DUMBBELL_HEAD = { x: 0.086, halfLength: 0.028, apothem: 0.042, rounding: 0.014 };
const HEXAGON_ROUNDING = 0.008;
const SIN_60 = Math.sqrt(3) / 2;
const BELL = { y: -0.118, radius: 0.078, baseDepth: 0.066, rounding: 0.01, blend: 0.02 };
const BELL_HANDLE = { y: -0.028, halfWidth: 0.022, halfHeight: 0.03, cornerRadius: 0.044 };
const BELL_HANDLE_RADIUS = 0.0135;
const BALL = { radius: 0.105, seamHalfWidth: 0.005 };

/** The origin is the middle of the handle, which lies along X. */
export const DUMBBELL: RigidShape = {
  name: 'dumbbell',
  radius: 0.14,
  getDistance: (x, y, z) => {
    const handleX = Math.max(0, Math.abs(x) - DUMBBELL_HANDLE.halfLength);
    const handle = getLength(handleX, y, z) - DUMBBELL_HANDLE.radius;
    const slantedFace = Math.abs(y) / 2 + Math.abs(z) * SIN_60;
    const hexagon = smoothMax(Math.abs(y), slantedFace, HEXAGON_ROUNDING) - DUMBBELL_HEAD.apothem;
    const slab = Math.abs(Math.abs(x) - DUMBBELL_HEAD.x) - DUMBBELL_HEAD.halfLength;
    return Math.min(handle, smoothMax(hexagon, slab, DUMBBELL_HEAD.rounding));
  },
  getMaterial: (x) => (Math.abs(x) < DUMBBELL_HANDLE.visibleHalfLength ? STEEL : GEAR),
};

/** The origin lies between the horns, 0.046 below the top of the handle. */
export const KETTLEBELL: RigidShape = {
  name: 'kettlebell',
  radius: 0.2,
  getDistance: (x, y, z) => {
    const loopX = Math.max(0, Math.abs(x) - BELL_HANDLE.halfWidth);
    const loopY = Math.max(0, Math.abs(y - BELL_HANDLE.y) - BELL_HANDLE.halfHeight);
    const loop = getLength(loopX, loopY, 0) - BELL_HANDLE.cornerRadius;
    const sphere = getLength(x, y - BELL.y, z) - BELL.radius;
    const bell = smoothMax(sphere, BELL.y - BELL.baseDepth - y, BELL.rounding);
    return smoothMin(bell, getLength(loop, z, 0) - BELL_HANDLE_RADIUS, BELL.blend);
  },
  getMaterial: () => GEAR,
};

export const MEDICINE_BALL: RigidShape = {
  name: 'medicineBall',
  radius: 0.11,
  getDistance: (x, y, z) => getLength(x, y, z) - BALL.radius,
  getMaterial: (x, y) => (Math.min(Math.abs(x), Math.abs(y)) < BALL.seamHalfWidth ? TRIM : GEAR),
};
