import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '@/hooks/useServices';

const DURATION_MS = 800;
const FRAME_INTERVAL_MS = 40;

/** Rises from 0 to `target` once. Under Reduce Motion it starts at `target`. */
export function useCountUp(target: number): number {
  const { clock } = useServices();
  const [startMs] = useState(clock.getMonotonicMs);
  const [fraction, setFraction] = useState(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    if (fraction < 1) {
      return clock.schedule(() => {
        setFraction(Math.min(1, (clock.getMonotonicMs() - startMs) / DURATION_MS));
      }, FRAME_INTERVAL_MS);
    }
  }, [clock, fraction, startMs]);

  return Math.round(target * fraction);
}
