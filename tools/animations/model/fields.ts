// The renderer calls these millions of times per frame, so they take numbers and allocate nothing.

/** Signed distance to a surface: negative inside. */
export type Field = (x: number, y: number, z: number) => number;

export function clampUnit(value: number): number {
  return Math.max(0, Math.min(1, value));
}

export function smoothStep(low: number, high: number, value: number): number {
  const progress = clampUnit((value - low) / (high - low));
  return progress * progress * (3 - 2 * progress);
}

/** Union of two distances with a fillet of the given width. */
export function smoothMin(a: number, b: number, width: number): number {
  const overlap = width - Math.abs(a - b);
  const nearest = a < b ? a : b;
  return overlap > 0 ? nearest - (overlap * overlap * 0.25) / width : nearest;
}

/** Intersection of two distances with an edge rounded over the given width. */
export function smoothMax(a: number, b: number, width: number): number {
  return -smoothMin(-a, -b, width);
}

/** Math.hypot is several times slower. */
export function getLength(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export type Radii = { x: number; y: number; z: number };

export function measureEllipsoid(x: number, y: number, z: number, radii: Radii): number {
  const unitX = x / radii.x;
  const unitY = y / radii.y;
  const unitZ = z / radii.z;
  const unitLength = getLength(unitX, unitY, unitZ);
  const gradient = getLength(unitX / radii.x, unitY / radii.y, unitZ / radii.z);
  return (unitLength * (unitLength - 1)) / (gradient + 1e-9);
}
