import { Vector3 } from 'three';

import { getLength, smoothStep } from '../model/fields';
import type { Mat } from '../rig/clip';
import { getLightDirection, setRayDirection, type Camera } from './camera';
import type { Scene } from './Scene';

/** #F0ECE8 survives conversion to limited-range BT.709 unchanged. */
const BACKGROUND = new Vector3(0xf0, 0xec, 0xe8);
const MAT_COLOR = new Vector3(0xdb, 0xd5, 0xcc);
const MAT_CORNER = { radius: 0.08, softness: 0.005 };
/** Shadows absorb slightly more green and blue than red, which keeps them warm. */
const SHADOW_WARMTH = 1.03;
const MAX_SHADOW_RANGE = 1.8;
const BORDER_FADE = { start: 0.02, end: 0.08 };

const CONTACT = { cellSizePx: 4, height: 0.004, strength: 0.3, falloff: 0.014 };
const AMBIENT = { strength: 0.14, range: 0.3 };
const CAST = { cellCount: 56, strength: 0.24, radius: 0.02, spread: 0.22, attenuation: 0.5 };
const CAST_STEPS = { start: 0.03, end: 1.5, growth: 1.2, increment: 0.02 };
const CAST_LIGHT = [-0.14, 1, 0.12] as const;

/** A square grid of values over the image, addressed by positions in 0..1. */
class ImageGrid {
  private readonly values: Float32Array;

  constructor(
    private readonly cellCount: number,
    getValue: (u: number, v: number) => number,
  ) {
    const stride = cellCount + 1;
    this.values = new Float32Array(stride * stride).map((_, index) =>
      getValue((index % stride) / cellCount, Math.floor(index / stride) / cellCount),
    );
  }

  sample(u: number, v: number): number {
    const { values, cellCount } = this;
    const column = Math.floor(u * cellCount);
    const row = Math.floor(v * cellCount);
    const across = u * cellCount - column;
    const down = v * cellCount - row;
    const top = row * (cellCount + 1) + column;
    const bottom = top + cellCount + 1;
    const topValue = (values[top] ?? 0) * (1 - across) + (values[top + 1] ?? 0) * across;
    const bottomValue = (values[bottom] ?? 0) * (1 - across) + (values[bottom + 1] ?? 0) * across;
    return topValue * (1 - down) + bottomValue * down;
  }

  createBlurred(): ImageGrid {
    const step = 0.5 / this.cellCount;
    const sampleRow = (u: number, v: number): number =>
      this.sample(u - step, v) + this.sample(u + step, v);
    return new ImageGrid(
      this.cellCount,
      (u, v) => (sampleRow(u, v - step) + sampleRow(u, v + step)) / 4,
    );
  }
}

/** The unlit floor: the background colour, the mat and the athlete's shadows. */
export class Floor {
  private readonly point = new Vector3();
  private readonly samplePoint = new Vector3();
  private readonly light: Vector3;
  private readonly darkness: ImageGrid;

  constructor(
    private readonly scene: Scene,
    private readonly camera: Camera,
    private readonly mat: Mat | undefined,
    sizePx: number,
  ) {
    this.light = getLightDirection(camera, CAST_LIGHT);
    const cast = new ImageGrid(CAST.cellCount, (u, v) => this.getCastShadow(u, v)).createBlurred();
    this.darkness = new ImageGrid(Math.ceil(sizePx / CONTACT.cellSizePx), (u, v) => {
      const fade = smoothStep(BORDER_FADE.start, BORDER_FADE.end, Math.min(u, v, 1 - u, 1 - v));
      return fade * (1 - (1 - cast.sample(u, v)) * (1 - this.getContactShadow(u, v)));
    });
  }

  /** Writes the 8-bit sRGB colour at image position (u, v) to `color`. */
  shade(color: Vector3, u: number, v: number): void {
    const darkness = this.darkness.sample(u, v);
    color.lerpVectors(BACKGROUND, MAT_COLOR, this.getMatCoverage(u, v));
    color.x *= 1 - darkness;
    color.y *= 1 - darkness * SHADOW_WARMTH;
    color.z *= 1 - darkness * SHADOW_WARMTH;
  }

  /** Sets `point` to the floor position under (u, v) and returns whether it is in range. */
  private updatePoint(u: number, v: number): boolean {
    const { point, camera } = this;
    if (setRayDirection(point, camera, u, v).y >= 0) return false;
    point.multiplyScalar(-camera.eye.y / point.y).add(camera.eye);
    return Math.max(Math.abs(point.x), Math.abs(point.z)) < MAX_SHADOW_RANGE;
  }

  private getMatCoverage(u: number, v: number): number {
    const { mat, point } = this;
    if (!mat || !this.updatePoint(u, v)) return 0;
    const { radius, softness } = MAT_CORNER;
    const gapX = Math.max(0, mat.minX + radius - point.x, point.x - mat.maxX + radius);
    const gapZ = Math.max(0, mat.minZ + radius - point.z, point.z - mat.maxZ + radius);
    return smoothStep(radius + softness, radius - softness, getLength(gapX, 0, gapZ));
  }

  private getContactShadow(u: number, v: number): number {
    if (!this.updatePoint(u, v)) return 0;
    const gap = Math.max(0, this.scene.getDistance(this.point.setY(CONTACT.height), AMBIENT.range));
    return (
      CONTACT.strength * Math.exp(-gap / CONTACT.falloff) +
      AMBIENT.strength * (1 - gap / AMBIENT.range) ** 4
    );
  }

  private getCastShadow(u: number, v: number): number {
    if (!this.updatePoint(u, v)) return 0;
    const { start, end, growth, increment } = CAST_STEPS;
    let shadow = 0;
    for (let offset = start; offset < end; offset = offset * growth + increment) {
      const radius = CAST.radius + offset * CAST.spread;
      this.samplePoint.copy(this.point).addScaledVector(this.light, offset);
      const cover = smoothStep(radius, -radius, this.scene.getDistance(this.samplePoint, radius));
      shadow = Math.max(shadow, cover / (1 + offset * CAST.attenuation));
    }
    return CAST.strength * shadow;
  }
}
