import type { Part } from '../model/part';
import type { Visibility } from './Lighting';

/** Occlusion and shadows are smooth, so they are measured at every third pixel in each axis. */
export const VISIBILITY_STRIDE_PX = 3;
const MAX_DEPTH_DIFFERENCE = 0.03;
/** Lets any matching corner stand in when the nearer ones lie on another surface. */
const MIN_CORNER_WEIGHT = 0.001;

type Entry = { part: Part; depth: number; visibility: Visibility };

export class VisibilityCache {
  private readonly columnCount: number;
  private readonly entries: (Entry | undefined)[];

  constructor(sizePx: number) {
    this.columnCount = Math.ceil(sizePx / VISIBILITY_STRIDE_PX) + 1;
    this.entries = new Array<Entry | undefined>(this.columnCount ** 2).fill(undefined);
  }

  /** x and y are pixel indices that are multiples of VISIBILITY_STRIDE_PX. */
  storeEntry(x: number, y: number, entry: Entry): void {
    this.entries[(y * this.columnCount + x) / VISIBILITY_STRIDE_PX] = entry;
  }

  /** Interpolates the surrounding entries on the same surface; undefined if there are none. */
  interpolateAt(x: number, y: number, part: Part, depth: number): Visibility | undefined {
    const gridX = Math.max(0, x) / VISIBILITY_STRIDE_PX;
    const gridY = Math.max(0, y) / VISIBILITY_STRIDE_PX;
    let ambient = 0;
    let key = 0;
    let totalWeight = 0;
    for (let row = Math.floor(gridY); row <= gridY + 1; row++) {
      for (let column = Math.floor(gridX); column <= gridX + 1; column++) {
        const entry = this.entries[row * this.columnCount + column];
        if (entry?.part !== part || Math.abs(entry.depth - depth) > MAX_DEPTH_DIFFERENCE) continue;
        const area = (1 - Math.abs(gridX - column)) * (1 - Math.abs(gridY - row));
        const weight = area + MIN_CORNER_WEIGHT;
        ambient += weight * entry.visibility.ambient;
        key += weight * entry.visibility.key;
        totalWeight += weight;
      }
    }
    return totalWeight > 0 ? { ambient: ambient / totalWeight, key: key / totalWeight } : undefined;
  }
}
