import type { Goal, Sport } from '@/domain/exercises/exercise';

/** Choices that replace the profile's for the next workout only. */
export type TodaySetup = {
  sport: Sport;
  goal: Goal;
  isEquipmentDisabled: boolean;
};
