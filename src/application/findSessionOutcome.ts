import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import type { AthleteData } from '@/domain/athlete/athleteData';
import { toSessionDraft } from '@/domain/player/activeWorkout';
import {
  calculateSessionOutcome,
  type SessionOutcome,
} from '@/domain/sessions/calculateSessionOutcome';
import { getSavedOutcome } from '@/domain/sessions/getSavedOutcome';

/** What a session earns: calculated while it is the active workout, and read once it is saved. */
export function findSessionOutcome(
  { log, activeWorkout }: Pick<AthleteData, 'log' | 'activeWorkout'>,
  sessionId: string,
): SessionOutcome | undefined {
  if (activeWorkout?.sessionId !== sessionId) {
    return getSavedOutcome(log, sessionId);
  }
  const draft = toSessionDraft(activeWorkout);
  return calculateSessionOutcome({ draft, log, rules: REWARD_RULES });
}
