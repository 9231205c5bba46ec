import type { Vector3 } from 'three';

import { clampUnit, getLength } from './fields';

/** Scales h²(1-h)⁴ to a peak of 1, which lies at a third of the length. */
const BULGE_SCALE = 45.6;

export type CapsuleShape = { startRadius: number; endRadius: number; bulge?: number };

/** A capsule whose radius eases from startRadius to endRadius, with an optional muscle bulge. */
export class Capsule {
  // A NaN initializer makes V8 store each field as a double from the start.
  readonly length: number = NaN;
  private readonly startX: number = NaN;
  private readonly startY: number = NaN;
  private readonly startZ: number = NaN;
  private readonly axisX: number = NaN;
  private readonly axisY: number = NaN;
  private readonly axisZ: number = NaN;
  private readonly startRadius: number = NaN;
  private readonly radiusChange: number = NaN;
  private readonly bulge: number = NaN;

  constructor(start: Vector3, end: Vector3, shape: CapsuleShape) {
    this.length = Math.max(start.distanceTo(end), 1e-9);
    this.startX = start.x;
    this.startY = start.y;
    this.startZ = start.z;
    this.axisX = (end.x - start.x) / this.length;
    this.axisY = (end.y - start.y) / this.length;
    this.axisZ = (end.z - start.z) / this.length;
    this.startRadius = shape.startRadius;
    this.radiusChange = shape.endRadius - shape.startRadius;
    this.bulge = (shape.bulge ?? 0) * BULGE_SCALE;
  }

  /** Returns the point's offset from the start along the axis. */
  getAxialOffset(x: number, y: number, z: number): number {
    return (
      (x - this.startX) * this.axisX +
      (y - this.startY) * this.axisY +
      (z - this.startZ) * this.axisZ
    );
  }

  getDistance(x: number, y: number, z: number): number {
    const progress = clampUnit(this.getAxialOffset(x, y, z) / this.length);
    const offset = progress * this.length;
    const remainingSquared = (1 - progress) * (1 - progress);
    const profile =
      this.radiusChange * (3 - 2 * progress) + this.bulge * remainingSquared * remainingSquared;
    const axisDistance = getLength(
      x - this.startX - offset * this.axisX,
      y - this.startY - offset * this.axisY,
      z - this.startZ - offset * this.axisZ,
    );
    return axisDistance - this.startRadius - progress * progress * profile;
  }
}
