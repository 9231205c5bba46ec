import { useStore } from 'zustand';
import type { AppState } from '@/stores/createAppStore';
import { useRuntime } from './RuntimeContext';

/** `selector` must return a stored value; derive new objects with `useMemo`. */
export function useAppStore<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().store, selector);
}
