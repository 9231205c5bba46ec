import { getLength, type Field } from './fields';

const FINE_CELL_SIZE = 0.003;
const COARSE_CELL_SIZE = 0.012;
/** Farther from the surface than this, the coarse grid is accurate enough. */
const FINE_RANGE = 0.012;

function createGridLookup(field: Field, radius: number, cellSize: number): Field {
  const size = Math.ceil((2 * radius) / cellSize) + 2;
  // 0 marks a cell that has not been evaluated, so unused pages are never touched.
  const cells = new Float32Array(size ** 3);

  function fillCell(index: number): number {
    const x = (index % size) * cellSize - radius;
    const y = (Math.floor(index / size) % size) * cellSize - radius;
    const z = Math.floor(index / (size * size)) * cellSize - radius;
    cells[index] = field(x, y, z);
    return cells[index];
  }

  function readRow(index: number, fraction: number): number {
    const start = cells[index] ?? 0;
    const end = cells[index + 1] ?? 0;
    return (start || fillCell(index)) * (1 - fraction) + (end || fillCell(index + 1)) * fraction;
  }

  return (x, y, z) => {
    const length = getLength(x, y, z);
    const scale = length > radius ? radius / length : 1;
    const gridX = (x * scale + radius) / cellSize;
    const gridY = (y * scale + radius) / cellSize;
    const gridZ = (z * scale + radius) / cellSize;
    const near = ((gridZ | 0) * size + (gridY | 0)) * size + (gridX | 0);
    const far = near + size * size;
    const u = gridX - (gridX | 0);
    const v = gridY - (gridY | 0);
    const w = gridZ - (gridZ | 0);
    const nearValue = readRow(near, u) * (1 - v) + readRow(near + size, u) * v;
    const farValue = readRow(far, u) * (1 - v) + readRow(far + size, u) * v;
    return nearValue * (1 - w) + farValue * w + Math.max(0, length - radius);
  };
}

/** Returns a trilinear lookup of a static field that fits within `radius` of the origin. */
export function cacheField(field: Field, radius: number): Field {
  const readCoarse = createGridLookup(field, radius, COARSE_CELL_SIZE);
  const readFine = createGridLookup(field, radius, FINE_CELL_SIZE);
  return (x, y, z) => {
    const distance = readCoarse(x, y, z);
    return Math.abs(distance) > FINE_RANGE ? distance : readFine(x, y, z);
  };
}
