import { useDeferredValue } from 'react';

/** Returns `initialCount` items for a screen's first frame, and all of them right after it. */
export function useDeferredItems<Item>(items: Item[], initialCount: number): Item[] {
  const hasFirstFrame = useDeferredValue(true, false);
  return hasFirstFrame ? items : items.slice(0, initialCount);
}
