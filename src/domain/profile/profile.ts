import type { AgeBand, Gear, Goal, Sport } from '@/domain/exercises/exercise';

export const NICKNAME_MAX_LENGTH = 20;

/** The fields that the athlete enters in Onboarding and can edit in Settings. */
export type ProfileFields = {
  nickname?: string;
  ageBand: AgeBand;
  sport: Sport;
  goal: Goal;
  /** Always includes `bodyweight`. */
  gear: Gear[];
};

export type Profile = ProfileFields & {
  safetyAcceptedAt: string;
  createdAt: string;
};

export type Preferences = {
  isSoundEnabled: boolean;
};

export const DEFAULT_PREFERENCES: Preferences = { isSoundEnabled: true };
