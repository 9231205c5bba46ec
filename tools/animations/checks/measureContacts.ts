import type { Vector3 } from 'three';

import type { Figure } from '../model/buildFigure';
import type { Part } from '../model/part';
import type { CheckName } from '../rig/clip';
import { MM_PER_METRE, type Measurement } from './measurement';

const FLOOR_SAMPLE_SPACING = 0.015;
const LIMB_SAMPLE_RATIOS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const FOREARM_RADIUS = 0.028;
const SHIN_RADIUS = 0.04;
/** Arms and hands hold the gear, so they may touch it. */
const HOLDING_PARTS = /^(arm|hand)/;
const PROP_SAMPLE_SPACING = 0.02;

function getFloorPenetration({ center, radius, getDistance }: Part): number {
  let depth = 0;
  for (let x = -radius; x < radius; x += FLOOR_SAMPLE_SPACING) {
    for (let z = -radius; z < radius; z += FLOOR_SAMPLE_SPACING) {
      depth = Math.max(depth, -getDistance(center.x + x, 0, center.z + z));
    }
  }
  return depth;
}

export function measureFloor({ bodyParts, propParts }: Figure): Measurement[] {
  return [...bodyParts, ...propParts]
    .filter((part) => part.center.y < part.radius)
    .map((part) => ({
      check: 'floorPenetrationMm',
      value: MM_PER_METRE * getFloorPenetration(part),
      subject: part.name,
    }));
}

type Probe = { name: string; center: Vector3; radius: number };

function measureProbe(
  check: CheckName,
  { name, center, radius }: Probe,
  parts: Part[],
): Measurement[] {
  return parts
    .filter((part) => center.distanceTo(part.center) < part.radius + radius)
    .map((part) => ({
      check,
      value: MM_PER_METRE * (radius - part.getDistance(center.x, center.y, center.z)),
      subject: `${name}/${part.name}`,
    }));
}

export function measureLimbOverlap({ skeleton, bodyParts }: Figure): Measurement[] {
  const segments = skeleton.sides.flatMap(({ name, elbow, hand, knee, ankle }) => [
    {
      name: `arm${name}`,
      tip: `hand${name}`,
      from: elbow,
      to: hand.origin,
      radius: FOREARM_RADIUS,
    },
    { name: `leg${name}`, tip: `shoe${name}`, from: knee, to: ankle, radius: SHIN_RADIUS },
  ]);
  return segments.flatMap(({ name, tip, from, to, radius }) => {
    const otherParts = bodyParts.filter((part) => part.name !== name && part.name !== tip);
    return LIMB_SAMPLE_RATIOS.flatMap((ratio) => {
      const center = from.clone().lerp(to, ratio);
      return measureProbe('limbOverlapMm', { name, center, radius }, otherParts);
    });
  });
}

/** Returns the spheres that fit inside the part, on a grid around its centre. */
function getInnerSpheres({ name, center, radius, getDistance }: Part): Probe[] {
  const stepCount = Math.floor(radius / PROP_SAMPLE_SPACING);
  const offsets = Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => (index - stepCount) * PROP_SAMPLE_SPACING,
  );
  const spheres: Probe[] = [];
  for (const x of offsets) {
    for (const y of offsets) {
      for (const z of offsets) {
        const depth = -getDistance(center.x + x, center.y + y, center.z + z);
        if (depth > 0)
          spheres.push({ name, center: center.clone().add({ x, y, z }), radius: depth });
      }
    }
  }
  return spheres;
}

export function measurePropOverlap({ bodyParts, propParts }: Figure): Measurement[] {
  const parts = bodyParts.filter((part) => !HOLDING_PARTS.test(part.name));
  return propParts
    .flatMap(getInnerSpheres)
    .flatMap((probe) => measureProbe('propOverlapMm', probe, parts));
}
