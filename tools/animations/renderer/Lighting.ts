import { Vector3 } from 'three';

import { clampUnit, smoothStep } from '../model/fields';
import type { Material } from '../model/materials';
import { getLightDirection, type Camera } from './camera';
import type { Scene } from './Scene';

const KEY_DIRECTION = [-0.5, 0.85, 0.62] as const;
const RIM_DIRECTION = [0.8, 0.45, -0.55] as const;
const KEY = { strength: 0.62, wrap: 0.3, exponent: 1.3, shadowed: 0.2 };
const AMBIENT = { base: 0.37, sky: 0.05, facing: 0.17, occluded: 0.25 };
const RIM = { strength: 0.55, wrap: 0.2 };
const SPECULAR = { exponent: 22, rim: 0.05, edge: 0.025 };
const WARMTH = { strength: 0.22, green: 0.35, blue: 0.7 };
const OCCLUSION = { heights: [0.008, 0.019, 0.046, 0.11], strength: 0.27, floorBias: 0.3 };
const SHADOW = { spread: 0.26, bias: 0.006, grazingCosine: 0.35, minVisibility: 0.02 };
const SHADOW_STEPS = { start: 0.012, end: 0.75, growth: 1.3, increment: 0.005 };
const HIGHLIGHT_SHOULDER = 0.85;
const TONE_STEPS_PER_UNIT = 4096;

/** Maps linear light in 0..2 to 8-bit sRGB, with a soft shoulder for highlights. */
const TONE_CURVE = Float32Array.from({ length: 2 * TONE_STEPS_PER_UNIT }, (_, index) => {
  const input = index / TONE_STEPS_PER_UNIT;
  const headroom = 1 - HIGHLIGHT_SHOULDER;
  const excess = Math.max(0, input - HIGHLIGHT_SHOULDER);
  const linear = input - excess + headroom * Math.tanh(excess / headroom);
  return 255 * (linear < 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055);
});

function mapTone(linear: number): number {
  return TONE_CURVE[Math.floor(linear * TONE_STEPS_PER_UNIT)] ?? 255;
}

/** Shares of the ambient and the key light that reach a point, each in 0..1. */
export type Visibility = { ambient: number; key: number };

export type SurfaceHit = { position: Vector3; normal: Vector3; direction: Vector3 };

export class Lighting {
  private readonly key: Vector3;
  private readonly rim: Vector3;
  private readonly halfVector: Vector3;
  private readonly point = new Vector3();

  constructor(
    private readonly scene: Scene,
    camera: Camera,
  ) {
    this.key = getLightDirection(camera, KEY_DIRECTION);
    this.rim = getLightDirection(camera, RIM_DIRECTION);
    this.halfVector = this.key.clone().add(camera.back).normalize();
  }

  measureVisibility(hit: SurfaceHit): Visibility {
    return { ambient: this.measureAmbientVisibility(hit), key: this.measureKeyVisibility(hit) };
  }

  /** Writes the surface's 8-bit sRGB colour to `color`. */
  shade(color: Vector3, hit: SurfaceHit, material: Material, visibility: Visibility): void {
    const { normal } = hit;
    const facing = clampUnit(-normal.dot(hit.direction));
    const edge = (1 - facing) * (1 - facing) * visibility.ambient;
    const lambert = clampUnit((normal.dot(this.key) + KEY.wrap) / (1 + KEY.wrap));
    const keyShare = KEY.shadowed + (1 - KEY.shadowed) * visibility.key;
    const ambientShare = AMBIENT.occluded + (1 - AMBIENT.occluded) * visibility.ambient;
    const rim = clampUnit(normal.dot(this.rim) + RIM.wrap) * edge;
    const light =
      KEY.strength * lambert ** KEY.exponent * keyShare +
      (AMBIENT.base + AMBIENT.sky * normal.y + AMBIENT.facing * facing) * ambientShare +
      RIM.strength * rim;
    const highlight = clampUnit(normal.dot(this.halfVector)) ** SPECULAR.exponent;
    const specular =
      material.gloss * highlight * visibility.key + SPECULAR.rim * rim + SPECULAR.edge * edge;
    const warmth = material.scatter * Math.max(0, 1 - light) * WARMTH.strength;
    color.set(
      mapTone(material.color.r * light * (1 + warmth) + specular),
      mapTone(material.color.g * light * (1 - warmth * WARMTH.green) + specular),
      mapTone(material.color.b * light * (1 - warmth * WARMTH.blue) + specular),
    );
  }

  private measureAmbientVisibility({ position, normal }: SurfaceHit): number {
    let occlusion = 0;
    for (const height of OCCLUSION.heights) {
      const point = this.point.copy(position).addScaledVector(normal, height);
      const floorDistance = point.y + OCCLUSION.floorBias * height;
      const distance = Math.min(this.scene.getDistance(point, height), floorDistance);
      occlusion += clampUnit(1 - distance / height);
    }
    return clampUnit(1 - occlusion * OCCLUSION.strength);
  }

  private measureKeyVisibility({ position, normal }: SurfaceHit): number {
    const cosine = normal.dot(this.key);
    if (cosine <= -SHADOW.grazingCosine) return 1;
    // Grazing rays bend away from their own surface, which would otherwise shadow itself.
    const bend = Math.max(0, SHADOW.grazingCosine - cosine);
    const { start, end, growth, increment } = SHADOW_STEPS;
    let visibility = 1;
    for (let offset = start; offset < end; offset = offset * growth + increment) {
      const radius = offset * SHADOW.spread;
      const point = this.point
        .copy(position)
        .addScaledVector(normal, SHADOW.bias + bend * offset)
        .addScaledVector(this.key, offset);
      const distance = this.scene.getDistance(point, radius);
      visibility = Math.min(visibility, smoothStep(-radius, radius, distance));
      if (visibility < SHADOW.minVisibility) break;
    }
    return visibility;
  }
}
