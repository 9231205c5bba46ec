import type { Vector3 } from 'three';

import { transformDirection, type Transform } from '../rig/transforms';

/** One local coordinate as a linear function of the world position. */
class LocalAxis {
  private readonly x: number = NaN;
  private readonly y: number = NaN;
  private readonly z: number = NaN;
  private readonly offset: number = NaN;

  constructor(direction: Vector3, origin: Vector3) {
    this.x = direction.x;
    this.y = direction.y;
    this.z = direction.z;
    this.offset = direction.dot(origin);
  }

  project(x: number, y: number, z: number): number {
    return x * this.x + y * this.y + z * this.z - this.offset;
  }
}

/** Converts world positions to a transform's coordinates without allocating. */
export class LocalSpace {
  readonly x: LocalAxis;
  readonly y: LocalAxis;
  readonly z: LocalAxis;

  /** A signX of -1 mirrors the local X axis. */
  constructor(transform: Transform, signX = 1) {
    this.x = new LocalAxis(transformDirection(transform, [signX, 0, 0]), transform.origin);
    this.y = new LocalAxis(transformDirection(transform, [0, 1, 0]), transform.origin);
    this.z = new LocalAxis(transformDirection(transform, [0, 0, 1]), transform.origin);
  }
}
