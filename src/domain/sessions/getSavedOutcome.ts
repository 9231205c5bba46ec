import { CHALLENGE_PERIODS } from '@/domain/challenges/challenge';
import type { SessionOutcome } from './calculateSessionOutcome';
import type { Session } from './session';
import { findSession, type TrainingLog } from './trainingLog';

export type SavedOutcome = SessionOutcome & { session: Session };

export function getSavedOutcome(log: TrainingLog, sessionId: string): SavedOutcome | undefined {
  const session = findSession(log, sessionId);
  if (!session) {
    return undefined;
  }
  const challenges = log.challenges.filter((challenge) => challenge.sessionId === sessionId);
  return {
    session,
    // The log is unordered, and an outcome lists the daily challenge first.
    completedChallenges: CHALLENGE_PERIODS.flatMap((period) =>
      challenges.filter((challenge) => challenge.period === period),
    ),
    unlockedBadges: log.badges.filter((badge) => badge.sessionId === sessionId),
  };
}
