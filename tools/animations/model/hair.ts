import type { Athlete } from '../rig/clip';
import type { Transform } from '../rig/transforms';
import { cacheField } from './cacheField';
import { getLength, measureEllipsoid, smoothMax, smoothMin, smoothStep } from './fields';
import type { Field } from './fields';
import { getHairlineHeight, measureCranium } from './head';
import { ATHLETE_MATERIALS } from './materials';
import { createRigidPart, type Part } from './part';

const GOLDEN_ANGLE = 2.39996;
const JITTER_FREQUENCY = 12.9;
const HAIR_BLEND = 0.008;
const CURL_BLEND = 0.006;
/** Heights above the hairline that keep hair off the headband. */
const MIN_HAIR_HEIGHT = 0.017;
const MIN_CURL_HEIGHT = 0.036;

const SCALP_THICKNESS = { base: 0.005, curls: 0.008, puffs: 0.012, bun: 0.01 };
const NAPE = { offset: 0.004, radii: { x: 0.11, y: 0.116, z: 0.116 }, maxZ: -0.022, minY: -0.082 };
const NAPE_ROUNDING = 0.04;
const PUFF = { x: 0.088, y: 0.124, z: -0.03, radius: 0.04 };
const PARTING = { depth: 0.005, width: 0.006 };
const BUN = { axisY: 0.89, axisZ: -0.456, offset: 0.164, radii: { x: 0.054, y: 0.044, z: 0.054 } };
const SCALP_GROOVES = { depth: 0.005, frequency: 7 };
const BUN_GROOVES = { depth: 0.004, frequency: 4, twist: 40 };
const GROOVE_FADE_RANGE = [0.005, 0.04] as const;

type Sphere = { x: number; y: number; z: number; radius: number };

/** Returns evenly spread points on the unit sphere, each with a repeatable jitter in -1..1. */
function createFibonacciPoints(count: number): (Omit<Sphere, 'radius'> & { jitter: number })[] {
  return Array.from({ length: count }, (_, index) => {
    const y = 1 - (2 * index + 1) / count;
    const ringRadius = Math.sqrt(1 - y * y);
    const angle = index * GOLDEN_ANGLE;
    const jitter = Math.sin(index * JITTER_FREQUENCY);
    return { x: ringRadius * Math.cos(angle), y, z: ringRadius * Math.sin(angle), jitter };
  });
}

const SCALP_CURLS: Sphere[] = createFibonacciPoints(110)
  .map(({ x, y, z, jitter }) => ({
    x: x * 0.108,
    y: y * 0.108 + 0.026,
    z: z * 0.114 - 0.004,
    radius: 0.028 + 0.004 * jitter,
  }))
  .filter((curl) => getHairlineHeight(curl.y, curl.z) > MIN_CURL_HEIGHT);

const PUFF_CURLS: Sphere[] = createFibonacciPoints(34).map(({ x, y, z, jitter }) => ({
  x: PUFF.x + x * PUFF.radius,
  y: PUFF.y + y * PUFF.radius,
  z: PUFF.z + z * PUFF.radius,
  radius: 0.0175 + 0.002 * jitter,
}));

function measureSpheres(spheres: Sphere[], x: number, y: number, z: number): number {
  let distance = 1;
  for (const sphere of spheres) {
    const sphereDistance = getLength(x - sphere.x, y - sphere.y, z - sphere.z) - sphere.radius;
    distance = smoothMin(distance, sphereDistance, CURL_BLEND);
  }
  return distance;
}

function measureCurls(x: number, y: number, z: number): number {
  const scalp = measureCranium(x, y, z) - SCALP_THICKNESS.curls;
  return smoothMin(scalp, measureSpheres(SCALP_CURLS, x, y, z), HAIR_BLEND);
}

function measurePuffs(x: number, y: number, z: number): number {
  const parting = PARTING.depth * Math.exp(-((x / PARTING.width) ** 2));
  const scalp = measureCranium(x, y, z) - SCALP_THICKNESS.puffs + parting;
  const core = getLength(Math.abs(x) - PUFF.x, y - PUFF.y, z - PUFF.z) - PUFF.radius;
  const puff = Math.min(core, measureSpheres(PUFF_CURLS, Math.abs(x), y, z));
  return smoothMin(scalp, puff, HAIR_BLEND);
}

function measureBun(x: number, y: number, z: number): number {
  const axial = y * BUN.axisY + z * BUN.axisZ;
  const radial = z * BUN.axisY - y * BUN.axisZ;
  const angle = Math.atan2(x, radial);
  const fade = smoothStep(...GROOVE_FADE_RANGE, getLength(x, radial, 0));
  const scalpWave = Math.abs(Math.sin(angle * SCALP_GROOVES.frequency));
  const bunWave = Math.abs(Math.sin(angle * BUN_GROOVES.frequency + axial * BUN_GROOVES.twist));
  const scalp = measureCranium(x, y, z) - SCALP_THICKNESS.bun;
  const bun = measureEllipsoid(x, axial - BUN.offset, radial, BUN.radii);
  return smoothMin(
    scalp - SCALP_GROOVES.depth * fade * scalpWave,
    bun - BUN_GROOVES.depth * fade * bunWave,
    CURL_BLEND,
  );
}

/** Clips a style at the headband and adds the thin shells on the scalp and the nape. */
function createHairField(measureStyle: Field): Field {
  return cacheField((x, y, z) => {
    const height = getHairlineHeight(y, z);
    const napeShell = measureEllipsoid(x, y - NAPE.offset, z + NAPE.offset, NAPE.radii);
    const napeRegion = smoothMax(z - NAPE.maxZ, NAPE.minY - y, NAPE_ROUNDING);
    return Math.min(
      smoothMax(napeShell, napeRegion, HAIR_BLEND),
      smoothMax(measureStyle(x, y, z), MIN_HAIR_HEIGHT - height, HAIR_BLEND),
      smoothMax(measureCranium(x, y, z) - SCALP_THICKNESS.base, -height, SCALP_THICKNESS.base),
    );
  }, 0.24);
}

const HAIR_FIELDS: Record<Athlete, Field> = {
  curls: createHairField(measureCurls),
  puffs: createHairField(measurePuffs),
  bun: createHairField(measureBun),
};

export function buildHairPart(head: Transform, athlete: Athlete): Part {
  const { hair } = ATHLETE_MATERIALS[athlete];
  const getDistance = HAIR_FIELDS[athlete];
  return createRigidPart(
    { name: 'hair', radius: 0.225, getDistance, getMaterial: () => hair },
    head,
  );
}
