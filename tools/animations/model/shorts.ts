import type { BodySide, Skeleton } from '../rig/skeleton';
import { createBasis, transformDirection } from '../rig/transforms';
import { Capsule } from './Capsule';
import { measureEllipsoid, smoothMax, smoothMin } from './fields';
import { LocalSpace } from './LocalSpace';
import { NAVY, TRIM } from './materials';
import type { Part } from './part';

const SEAT = { y: 0.015, z: -0.01, radii: { x: 0.128, y: 0.105, z: 0.094 }, blend: 0.025 };
const LEG = { startRadius: 0.077, endRadius: 0.068, length: 0.225, rounding: 0.01 };
const STRIPE = { halfWidth: 0.009, minOutward: 0.05, start: -0.03 };

/** `space` has +Y along the thigh and +Z outwards. */
type ShortsLeg = { capsule: Capsule; space: LocalSpace };

function measureLeg({ capsule }: ShortsLeg, x: number, y: number, z: number): number {
  const cut = capsule.getAxialOffset(x, y, z) - LEG.length;
  return smoothMax(capsule.getDistance(x, y, z), cut, LEG.rounding);
}

function isOnStripe({ space }: ShortsLeg, x: number, y: number, z: number): boolean {
  return (
    space.z.project(x, y, z) > STRIPE.minOutward &&
    Math.abs(space.x.project(x, y, z)) < STRIPE.halfWidth &&
    space.y.project(x, y, z) > STRIPE.start
  );
}

export function buildShortsPart({ pelvis, sides }: Skeleton): Part {
  const createLeg = ({ hip, knee, sign }: BodySide): ShortsLeg => {
    const rotation = createBasis(knee.clone().sub(hip), transformDirection(pelvis, [sign, 0, 0]));
    const space = new LocalSpace({ origin: hip, rotation });
    return { capsule: new Capsule(hip, knee, LEG), space };
  };
  const left = createLeg(sides[0]);
  const right = createLeg(sides[1]);
  const space = new LocalSpace(pelvis);
  return {
    name: 'shorts',
    center: pelvis.origin,
    radius: 0.33,
    getDistance: (x, y, z) => {
      const seatY = space.y.project(x, y, z) - SEAT.y;
      const seatZ = space.z.project(x, y, z) - SEAT.z;
      const seat = measureEllipsoid(space.x.project(x, y, z), seatY, seatZ, SEAT.radii);
      const legs = Math.min(measureLeg(left, x, y, z), measureLeg(right, x, y, z));
      return smoothMin(seat, legs, SEAT.blend);
    },
    getMaterial: (x, y, z) => {
      const nearestLeg = measureLeg(left, x, y, z) < measureLeg(right, x, y, z) ? left : right;
      return isOnStripe(nearestLeg, x, y, z) ? TRIM : NAVY;
    },
  };
}
