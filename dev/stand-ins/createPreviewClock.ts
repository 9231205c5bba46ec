import { systemClock } from '@/platform/systemClock';
import type { Clock } from '@/services/services';

/** A clock whose date starts at `startDate` and whose timers run `speed` times as fast. */
export function createPreviewClock(startDate: Date, speed: number): Clock {
  const dateOffsetMs = startDate.getTime() - Date.now();
  return {
    getDate: () => new Date(Date.now() + dateOffsetMs),
    getMonotonicMs: () => performance.now() * speed,
    schedule: (callback, delayMs) => systemClock.schedule(callback, delayMs / speed),
  };
}
