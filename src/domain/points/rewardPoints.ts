import type { ChallengePeriod, CompletedChallenge } from '@/domain/challenges/challenge';
import type { ScoredSession } from '@/domain/sessions/session';

export const CHALLENGE_REWARD_POINTS: Record<ChallengePeriod, number> = { daily: 50, weekly: 150 };

export function sumRewardPoints(challenges: readonly CompletedChallenge[]): number {
  return challenges.reduce((sum, challenge) => sum + CHALLENGE_REWARD_POINTS[challenge.period], 0);
}

type EarnedPointsInput = {
  session: ScoredSession;
  completedChallenges: readonly CompletedChallenge[];
};

/** Returns the session's points plus the rewards of the challenges that it completed. */
export function calculateEarnedPoints({ session, completedChallenges }: EarnedPointsInput): number {
  return session.points + sumRewardPoints(completedChallenges);
}
