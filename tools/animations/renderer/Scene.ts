import type { Vector3 } from 'three';

import type { Part } from '../model/part';

/** Answers distance queries against all parts. */
export class Scene {
  constructor(readonly parts: readonly Part[]) {}

  /** Returns the distance from `point` to the nearest surface, or `limit` if that is smaller. */
  getDistance(point: Vector3, limit: number): number {
    let nearest = limit;
    for (const part of this.parts) {
      const reach = part.radius + nearest;
      if (reach > 0 && point.distanceToSquared(part.center) < reach * reach) {
        nearest = Math.min(nearest, part.getDistance(point.x, point.y, point.z));
      }
    }
    return nearest;
  }
}
