import type { TodaySetup } from '@/domain/workouts/todaySetup';
import { useAppStore } from './useAppStore';
import { useProfile } from './useProfile';

/** The setup of the next workout: the profile's, unless the athlete changed it on Home. */
export function useTodaySetup(): TodaySetup {
  const { sport, goal } = useProfile();
  return useAppStore((state) => state.todaySetup) ?? { sport, goal, isEquipmentDisabled: false };
}
