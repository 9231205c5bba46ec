import type { UnlockedBadge } from '@/domain/badges/badge';
import { listNewBadges } from '@/domain/badges/listNewBadges';
import type { CompletedChallenge } from '@/domain/challenges/challenge';
import { listNewCompletions } from '@/domain/challenges/listNewCompletions';
import { listQualifyingDates } from './qualification';
import type { RewardRules } from './rewardRules';
import { scoreSession } from './scoreSession';
import type { ScoredSession, SessionDraft } from './session';
import type { TrainingLog } from './trainingLog';

export type SessionOutcome = {
  session: ScoredSession;
  /** Daily before weekly. */
  completedChallenges: CompletedChallenge[];
  unlockedBadges: UnlockedBadge[];
};

type SessionOutcomeInput = {
  draft: SessionDraft;
  /** Must not contain a session with `draft.id`. */
  log: TrainingLog;
  rules: RewardRules;
};

/** Reads no clock, so the outcome is the same whenever the athlete rates the workout. */
export function calculateSessionOutcome({
  draft,
  log,
  rules,
}: SessionOutcomeInput): SessionOutcome {
  const session = scoreSession(draft, listQualifyingDates(log.sessions));
  return {
    session,
    completedChallenges: listNewCompletions(session, log, rules),
    unlockedBadges: listNewBadges(session, log, rules),
  };
}
