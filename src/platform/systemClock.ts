import type { Clock } from '@/services/services';

export const systemClock: Clock = {
  getDate: () => new Date(),
  getMonotonicMs: () => performance.now(),
  schedule: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => {
      clearTimeout(timeoutId);
    };
  },
};
