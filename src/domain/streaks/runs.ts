/** Consecutive day or week indexes, from `first` to `last` inclusive. */
export type Run = {
  first: number;
  last: number;
};

/** Returns the maximal runs in ascending order. `indexes` may be unordered and contain repeats. */
export function listRuns(indexes: readonly number[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  // A typed array sorts numerically without calling a comparator.
  for (const index of new Int32Array(indexes).sort()) {
    if (run && index <= run.last + 1) {
      run.last = index;
    } else {
      run = { first: index, last: index };
      runs.push(run);
    }
  }
  return runs;
}

export function getLongestRunLength(runs: readonly Run[]): number {
  return runs.reduce((longest, run) => Math.max(longest, run.last - run.first + 1), 0);
}
