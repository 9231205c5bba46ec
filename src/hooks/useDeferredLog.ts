import { useDeferredValue } from 'react';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import { useAppStore } from './useAppStore';

/** The log, one render late. A hidden tab stays mounted, and must not delay the visible screen. */
export function useDeferredLog(): TrainingLog {
  return useDeferredValue(useAppStore((state) => state.log));
}
