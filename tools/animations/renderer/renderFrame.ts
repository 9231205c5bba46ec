import { Vector3 } from 'three';

import { buildFigure } from '../model/buildFigure';
import type { Material } from '../model/materials';
import type { LoadedClip, Mat } from '../rig/clip';
import type { Camera } from './camera';
import { Floor } from './Floor';
import { Lighting } from './Lighting';
import { RayTracer } from './RayTracer';
import { Scene } from './Scene';
import { VISIBILITY_STRIDE_PX, VisibilityCache } from './VisibilityCache';

const CHANNEL_COUNT = 3;
const EDGE_DEPTH_DIFFERENCE = 0.012;
/** A triangle of extra samples for pixels on an edge. */
const EDGE_SAMPLE_OFFSETS = [
  { x: 0.43, y: 0.12 },
  { x: -0.32, y: 0.32 },
  { x: -0.12, y: -0.43 },
];

/** A square image of packed 8-bit RGB pixels. */
export type Frame = Uint8ClampedArray;

class FrameRenderer {
  readonly pixels: Frame;
  private readonly depths: Float32Array;
  private readonly materials: (Material | undefined)[];
  private readonly tracer: RayTracer;
  private readonly floor: Floor;
  private readonly lighting: Lighting;
  private readonly visibilityCache: VisibilityCache;
  private readonly color = new Vector3();
  private readonly colorSum = new Vector3();

  constructor(
    scene: Scene,
    camera: Camera,
    mat: Mat | undefined,
    private readonly sizePx: number,
  ) {
    this.pixels = new Uint8ClampedArray(sizePx * sizePx * CHANNEL_COUNT);
    this.depths = new Float32Array(sizePx * sizePx);
    this.materials = new Array<Material | undefined>(sizePx * sizePx).fill(undefined);
    this.tracer = new RayTracer(scene, camera, sizePx);
    this.floor = new Floor(scene, camera, mat, sizePx);
    this.lighting = new Lighting(scene, camera);
    this.visibilityCache = new VisibilityCache(sizePx);
  }

  cacheVisibility(): void {
    const { tracer, sizePx } = this;
    for (let y = 0; y < sizePx; y += VISIBILITY_STRIDE_PX) {
      for (let x = 0; x < sizePx; x += VISIBILITY_STRIDE_PX) {
        const part = tracer.traceRay(x + 0.5, y + 0.5);
        if (!part) continue;
        const visibility = this.lighting.measureVisibility(tracer);
        this.visibilityCache.storeEntry(x, y, { part, depth: tracer.depth, visibility });
      }
    }
  }

  shadePixels(): void {
    for (let y = 0, index = 0; y < this.sizePx; y++) {
      for (let x = 0; x < this.sizePx; x++, index++) {
        const material = this.shadeSample(x, y);
        this.writePixel(index, this.color);
        if (!material) continue;
        this.materials[index] = material;
        this.depths[index] = this.tracer.depth;
      }
    }
  }

  antialiasEdges(): void {
    const { sizePx } = this;
    for (let y = 1; y < sizePx - 1; y++) {
      for (let x = 1; x < sizePx - 1; x++) {
        const index = y * sizePx + x;
        const isEdge =
          this.hasEdgeBetween(index, index - 1) ||
          this.hasEdgeBetween(index, index + 1) ||
          this.hasEdgeBetween(index, index - sizePx) ||
          this.hasEdgeBetween(index, index + sizePx);
        if (isEdge) this.supersamplePixel(x, y, index);
      }
    }
  }

  private hasEdgeBetween(first: number, second: number): boolean {
    if (this.materials[first] !== this.materials[second]) return true;
    return Math.abs((this.depths[first] ?? 0) - (this.depths[second] ?? 0)) > EDGE_DEPTH_DIFFERENCE;
  }

  private supersamplePixel(x: number, y: number, index: number): void {
    this.colorSum.fromArray(this.pixels, index * CHANNEL_COUNT);
    for (const offset of EDGE_SAMPLE_OFFSETS) {
      this.shadeSample(x + offset.x, y + offset.y);
      this.colorSum.add(this.color);
    }
    this.writePixel(index, this.colorSum.divideScalar(EDGE_SAMPLE_OFFSETS.length + 1));
  }

  private writePixel(index: number, color: Vector3): void {
    this.pixels[index * CHANNEL_COUNT] = color.x;
    this.pixels[index * CHANNEL_COUNT + 1] = color.y;
    this.pixels[index * CHANNEL_COUNT + 2] = color.z;
  }

  /** Sets `color` and returns the material, or undefined for the floor. */
  private shadeSample(x: number, y: number): Material | undefined {
    const { tracer, lighting, sizePx } = this;
    const part = tracer.traceRay(x + 0.5, y + 0.5);
    if (!part) {
      this.floor.shade(this.color, (x + 0.5) / sizePx, (y + 0.5) / sizePx);
      return undefined;
    }
    const material = part.getMaterial(tracer.position.x, tracer.position.y, tracer.position.z);
    const visibility =
      this.visibilityCache.interpolateAt(x, y, part, tracer.depth) ??
      lighting.measureVisibility(tracer);
    lighting.shade(this.color, tracer, material, visibility);
    return material;
  }
}

export function renderFrame(
  clip: LoadedClip,
  timeSec: number,
  camera: Camera,
  sizePx: number,
): Frame {
  const { bodyParts, propParts } = buildFigure(clip, timeSec);
  const scene = new Scene([...bodyParts, ...propParts]);
  const renderer = new FrameRenderer(scene, camera, clip.mat, sizePx);
  renderer.cacheVisibility();
  renderer.shadePixels();
  renderer.antialiasEdges();
  return renderer.pixels;
}
