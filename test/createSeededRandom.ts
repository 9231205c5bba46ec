const UINT32_RANGE = 2 ** 32;
const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/**
 * Returns a deterministic replacement for `Math.random` (SplitMix32). Each output is a hash of a
 * counter, so consecutive seeds give unrelated sequences.
 */
export function createSeededRandom(seed: number): () => number {
  let counter = seed | 0;
  return () => {
    counter = (counter + GOLDEN_RATIO_INCREMENT) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x21f0aaad);
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
    return ((hash ^ (hash >>> 15)) >>> 0) / UINT32_RANGE;
  };
}
