import { useMemo } from 'react';
import { calculateStats, type Stats } from '@/domain/sessions/calculateStats';
import { useAppStore } from './useAppStore';

export function useStats(): Stats {
  const log = useAppStore((state) => state.log);
  const today = useAppStore((state) => state.today);
  return useMemo(() => calculateStats(log, today), [log, today]);
}
