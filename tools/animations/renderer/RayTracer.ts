import { Vector3 } from 'three';

import type { Part } from '../model/part';
import { setRayDirection, type Camera } from './camera';
import type { Scene } from './Scene';

const TILE_SIZE_PX = 4;
/** Covers a tile's corners, with a margin for perspective. */
const CONE_RADIUS_IN_TILES = 0.8;
const CONE_EPSILON = 0.003;
const CONE_STEP_RATIO = 0.9;
/** Each step overshoots by this much, so a ray crosses a surface instead of creeping up to it. */
const OVERSHOOT = 0.004;
const MAX_STEP_COUNT = 90;
const NORMAL_STEP = 0.0014;
/** Tiles are culled in blocks of this many per side before they are cone-marched. */
const BLOCK_SIZE_IN_TILES = 5;

/** A part that a tile's rays may hit between two depths. */
type Candidate = { part: Part; startDepth: number; endDepth: number };

/** Finds visible surfaces. The public vectors and `depth` describe the last hit. */
export class RayTracer {
  readonly direction = new Vector3();
  readonly position = new Vector3();
  readonly normal = new Vector3();
  depth = NaN;
  private readonly tileCount: number;
  private readonly tiles: Candidate[][];

  constructor(
    scene: Scene,
    private readonly camera: Camera,
    private readonly sizePx: number,
  ) {
    const blockCount = Math.ceil(sizePx / TILE_SIZE_PX / BLOCK_SIZE_IN_TILES);
    const blocks = Array.from({ length: blockCount ** 2 }, (_, index) => {
      const [column, row] = [index % blockCount, Math.floor(index / blockCount)];
      return this.findCandidates(scene.parts, column, row, TILE_SIZE_PX * BLOCK_SIZE_IN_TILES).map(
        (candidate) => candidate.part,
      );
    });
    this.tileCount = blockCount * BLOCK_SIZE_IN_TILES;
    this.tiles = Array.from({ length: this.tileCount ** 2 }, (_, index) => {
      const [column, row] = [index % this.tileCount, Math.floor(index / this.tileCount)];
      const blockRow = Math.floor(row / BLOCK_SIZE_IN_TILES);
      const parts = blocks[blockRow * blockCount + Math.floor(column / BLOCK_SIZE_IN_TILES)] ?? [];
      return parts.length > 0 ? this.findCandidates(parts, column, row, TILE_SIZE_PX) : [];
    });
  }

  /** Returns the part seen at pixel position (x, y), or undefined for the floor. */
  traceRay(x: number, y: number): Part | undefined {
    const tileIndex = Math.floor(y / TILE_SIZE_PX) * this.tileCount + Math.floor(x / TILE_SIZE_PX);
    const candidates = this.tiles[tileIndex];
    if (!candidates?.length) return undefined;
    const { camera, direction } = this;
    setRayDirection(direction, camera, x / this.sizePx, y / this.sizePx);
    this.depth = direction.y < 0 ? -camera.eye.y / direction.y : Infinity;
    let nearestPart: Part | undefined;
    for (const candidate of candidates) {
      if (this.marchCandidate(candidate)) nearestPart = candidate.part;
    }
    if (nearestPart) this.updateSurface(nearestPart);
    return nearestPart;
  }

  /** Sphere-traces one part. Updates `depth` and returns true for a nearer hit. */
  private marchCandidate({ part, startDepth, endDepth }: Candidate): boolean {
    const maxDepth = Math.min(this.depth, endDepth);
    let depth = startDepth;
    let previousDepth = startDepth;
    let previousDistance = 0;
    for (
      let step = 0;
      step < MAX_STEP_COUNT && previousDepth + previousDistance < maxDepth;
      step++
    ) {
      const distance = this.getDistanceAt(part, depth);
      if (distance < 0) {
        const crossing = previousDistance / (previousDistance - distance);
        const hitDepth = previousDepth + (depth - previousDepth) * crossing;
        if (hitDepth >= this.depth) return false;
        this.depth = hitDepth;
        return true;
      }
      previousDepth = depth;
      previousDistance = distance;
      depth += distance + OVERSHOOT;
    }
    return false;
  }

  private getDistanceAt(part: Part, depth: number): number {
    const { eye } = this.camera;
    const { x, y, z } = this.direction;
    return part.getDistance(eye.x + x * depth, eye.y + y * depth, eye.z + z * depth);
  }

  /** Estimates the normal from the four corners of a tetrahedron. */
  private updateSurface({ getDistance }: Part): void {
    const { x, y, z } = this.position
      .copy(this.camera.eye)
      .addScaledVector(this.direction, this.depth);
    const step = NORMAL_STEP;
    const a = getDistance(x + step, y - step, z - step);
    const b = getDistance(x - step, y - step, z + step);
    const c = getDistance(x - step, y + step, z - step);
    const d = getDistance(x + step, y + step, z + step);
    this.normal.set(a - b - c + d, c + d - a - b, b + d - a - c).normalize();
  }

  /** Cone-marches each part through one square of the image; the nearest candidate is first. */
  private findCandidates(
    parts: readonly Part[],
    column: number,
    row: number,
    squareSizePx: number,
  ): Candidate[] {
    const { camera, direction, position } = this;
    const squareSize = squareSizePx / this.sizePx;
    const coneRadius = camera.span * squareSize * CONE_RADIUS_IN_TILES;
    setRayDirection(direction, camera, (column + 0.5) * squareSize, (row + 0.5) * squareSize);
    const candidates: Candidate[] = [];
    for (const part of parts) {
      const centerDepth = position.subVectors(part.center, camera.eye).dot(direction);
      const squaredGap = position.lengthSq() - centerDepth ** 2;
      const squaredHalfChord = (part.radius + coneRadius) ** 2 - squaredGap;
      if (squaredHalfChord < 0) continue;
      const endDepth = centerDepth + Math.sqrt(squaredHalfChord);
      let depth = centerDepth - Math.sqrt(squaredHalfChord);
      while (depth < endDepth) {
        const clearance = this.getDistanceAt(part, depth) - coneRadius;
        if (clearance < CONE_EPSILON) break;
        depth += clearance * CONE_STEP_RATIO;
      }
      if (depth < endDepth) candidates.push({ part, startDepth: depth, endDepth });
    }
    return candidates.sort((a, b) => a.startDepth - b.startDepth);
  }
}
