import { Vector3 } from 'three';

import type { BodySide } from '../rig/skeleton';
import { transformPoint } from '../rig/transforms';
import { Capsule } from './Capsule';
import { clampUnit, getLength, measureEllipsoid, smoothMax, smoothMin, smoothStep } from './fields';
import { LocalSpace } from './LocalSpace';
import { ACCENT, NAVY, TRIM, type Material } from './materials';
import type { Part } from './part';

const INSTEP = new Capsule(new Vector3(0, 0.062, -0.105), new Vector3(0, 0.02, -0.005), {
  startRadius: 0.044,
  endRadius: 0.044,
});
const HEEL = new Capsule(new Vector3(0, 0.02, -0.126), new Vector3(0, 0.074, -0.12), {
  startRadius: 0.044,
  endRadius: 0.042,
});
const TOE_CAP = { y: 0.022, z: 0.008, radii: { x: 0.046, y: 0.036, z: 0.061 } };
const UPPER = { minY: 0.012, maxY: 0.104, blend: 0.015, rounding: 0.008 };
const SOLE = { heelZ: -0.126, length: 0.148, radius: 0.046, widening: 0.006, rounding: 0.011 };
const SOLE_HALF_HEIGHT = 0.014;
const OUTSOLE_MAX_Y = 0.007;
const MIDSOLE_MAX_Y = 0.029;
const LACE_AXIS = { y: -0.39, z: 0.92, start: -0.092 };
const LACES = { halfWidth: 0.021, minY: 0.05, length: 0.066, spacing: 0.022, thickness: 0.009 };
const BEND_RANGE = 0.02;
/** Bending stretches the field, so distances are scaled to remain a lower bound. */
const DISTANCE_SCALE = 0.9;

function measureShoe(x: number, y: number, z: number): number {
  const progress = clampUnit((z - SOLE.heelZ) / SOLE.length);
  const outlineRadius = SOLE.radius + SOLE.widening * progress;
  const outline = getLength(x, 0, z - SOLE.heelZ - progress * SOLE.length) - outlineRadius;
  const sole = smoothMax(outline, Math.abs(y - SOLE_HALF_HEIGHT) - SOLE_HALF_HEIGHT, SOLE.rounding);
  const rear = smoothMin(INSTEP.getDistance(x, y, z), HEEL.getDistance(x, y, z), UPPER.blend);
  const toeCap = measureEllipsoid(x, y - TOE_CAP.y, z - TOE_CAP.z, TOE_CAP.radii);
  const cut = Math.max(UPPER.minY - y, y - UPPER.maxY);
  const upper = smoothMax(smoothMin(rear, toeCap, UPPER.blend), cut, UPPER.rounding);
  return DISTANCE_SCALE * Math.min(upper, sole);
}

function getShoeMaterial(x: number, y: number, z: number): Material {
  if (y < OUTSOLE_MAX_Y) return ACCENT;
  if (y < MIDSOLE_MAX_Y) return TRIM;
  const offset = y * LACE_AXIS.y + z * LACE_AXIS.z - LACE_AXIS.start;
  const isOnTongue =
    Math.abs(x) < LACES.halfWidth && y > LACES.minY && offset > 0 && offset < LACES.length;
  return isOnTongue && offset % LACES.spacing < LACES.thickness ? TRIM : NAVY;
}

export function buildShoePart(side: BodySide): Part {
  const foot = new LocalSpace(side.foot);
  const toes = new LocalSpace(side.toes);
  const local = { x: NaN, y: NaN, z: NaN };

  /** Blends foot and toe coordinates, which bends the shoe at the ball. */
  function updateLocal(x: number, y: number, z: number): void {
    const footZ = foot.z.project(x, y, z);
    const toesZ = toes.z.project(x, y, z);
    const weight = smoothStep(-BEND_RANGE, BEND_RANGE, (footZ + toesZ) / 2);
    local.x = foot.x.project(x, y, z);
    local.y = foot.y.project(x, y, z) * (1 - weight) + toes.y.project(x, y, z) * weight;
    local.z = footZ * (1 - weight) + toesZ * weight;
  }

  return {
    name: `shoe${side.name}`,
    center: transformPoint(side.foot, [0, 0.04, -0.05]),
    radius: 0.15,
    getDistance: (x, y, z) => {
      updateLocal(x, y, z);
      return measureShoe(local.x, local.y, local.z);
    },
    getMaterial: (x, y, z) => {
      updateLocal(x, y, z);
      return getShoeMaterial(local.x, local.y, local.z);
    },
  };
}
