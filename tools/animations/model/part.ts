import type { Vector3 } from 'three';

import { getMidpoint, type Transform } from '../rig/transforms';
import { Capsule } from './Capsule';
import type { Field } from './fields';
import { LocalSpace } from './LocalSpace';
import type { Material } from './materials';

/** Longer tubes are split so that each part has a tight bounding sphere. */
const MAX_SEGMENT_LENGTH = 0.16;

export type MaterialGetter = (x: number, y: number, z: number) => Material;

/** `center` and `radius` give a bounding sphere. Parts meet in a hard union. */
export type Part = {
  name: string;
  center: Vector3;
  radius: number;
  getDistance: Field;
  getMaterial: MaterialGetter;
};

/** A shape in its own coordinates. */
export type RigidShape = Omit<Part, 'center'>;

export function createRigidPart(shape: RigidShape, transform: Transform): Part {
  const { x: axisX, y: axisY, z: axisZ } = new LocalSpace(transform);
  const { getDistance, getMaterial } = shape;
  return {
    name: shape.name,
    center: transform.origin,
    radius: shape.radius,
    getDistance: (x, y, z) =>
      getDistance(axisX.project(x, y, z), axisY.project(x, y, z), axisZ.project(x, y, z)),
    getMaterial: (x, y, z) =>
      getMaterial(axisX.project(x, y, z), axisY.project(x, y, z), axisZ.project(x, y, z)),
  };
}

export function getSegments(path: readonly Vector3[]): [start: Vector3, end: Vector3][] {
  return path.slice(1).map((end, index) => [path[index] ?? end, end]);
}

export type TubeStyle = { name: string; radius: number; material: Material };

function createTubeSegment(style: TubeStyle, start: Vector3, end: Vector3): Part {
  const capsule = new Capsule(start, end, { startRadius: style.radius, endRadius: style.radius });
  return {
    name: style.name,
    center: getMidpoint(start, end),
    radius: capsule.length / 2 + style.radius,
    getDistance: (x, y, z) => capsule.getDistance(x, y, z),
    getMaterial: () => style.material,
  };
}

export function createTubeParts(style: TubeStyle, path: readonly Vector3[]): Part[] {
  return getSegments(path).flatMap(([start, end]) => {
    const count = Math.ceil(start.distanceTo(end) / MAX_SEGMENT_LENGTH);
    const getPoint = (index: number): Vector3 => start.clone().lerp(end, index / count);
    return Array.from({ length: count }, (_, index) =>
      createTubeSegment(style, getPoint(index), getPoint(index + 1)),
    );
  });
}
