import type { ActiveWorkout } from '@/domain/player/activeWorkout';
import { DEFAULT_PREFERENCES, type Preferences, type Profile } from '@/domain/profile/profile';
import { EMPTY_TRAINING_LOG, type TrainingLog } from '@/domain/sessions/trainingLog';

/** Everything that the app stores. */
export type AthleteData = {
  profile: Profile | undefined;
  preferences: Preferences;
  log: TrainingLog;
  activeWorkout: ActiveWorkout | undefined;
};

export const EMPTY_ATHLETE_DATA: AthleteData = {
  profile: undefined,
  preferences: DEFAULT_PREFERENCES,
  log: EMPTY_TRAINING_LOG,
  activeWorkout: undefined,
};
