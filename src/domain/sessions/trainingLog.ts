import type { UnlockedBadge } from '@/domain/badges/badge';
import type { CompletedChallenge } from '@/domain/challenges/challenge';
import type { Session } from './session';

/** Everything that an athlete has earned. All stats derive from it. The arrays are unordered. */
export type TrainingLog = {
  sessions: Session[];
  challenges: CompletedChallenge[];
  badges: UnlockedBadge[];
};

export const EMPTY_TRAINING_LOG: TrainingLog = { sessions: [], challenges: [], badges: [] };

export function findSession(log: TrainingLog, sessionId: string): Session | undefined {
  return log.sessions.find((session) => session.id === sessionId);
}
