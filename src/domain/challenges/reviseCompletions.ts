import { getPeriodKey } from '@/domain/calendar/getPeriodKey';
import { METRICS } from '@/domain/metrics/metrics';
import { isQualifying } from '@/domain/sessions/qualification';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import type { Session } from '@/domain/sessions/session';
import { sortOldestFirst } from '@/domain/sessions/sessionOrder';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import { CHALLENGE_PERIODS, type CompletedChallenge } from './challenge';
import { resolvePeriod } from './resolvePeriod';

/** Returns undefined if the sessions that remain in `log` no longer meet `completion`. */
function reviseCompletion(
  completion: CompletedChallenge,
  removedSession: Session,
  log: TrainingLog,
  rules: RewardRules,
): CompletedChallenge | undefined {
  const { template, qualifyingSessions } = resolvePeriod({
    period: completion.period,
    localDate: removedSession.localDate,
    log,
    rules,
  });
  const sessions = sortOldestFirst(qualifyingSessions);
  const completingSession = sessions.find(
    (_, index) => METRICS[template.metric](sessions.slice(0, index + 1)) >= completion.target,
  );
  if (!completingSession) {
    return undefined;
  }
  if (completion.sessionId !== removedSession.id) {
    return completion;
  }
  return { ...completion, sessionId: completingSession.id, completedAt: completingSession.endedAt };
}

/** Returns the completions that hold in `log`, from which `removedSession` is already removed. */
export function reviseCompletions(
  removedSession: Session,
  log: TrainingLog,
  rules: RewardRules,
): CompletedChallenge[] {
  if (!isQualifying(removedSession)) {
    return log.challenges;
  }
  const periodKeys = CHALLENGE_PERIODS.map((period) =>
    getPeriodKey(period, removedSession.localDate),
  );
  return log.challenges
    .map((completion) =>
      periodKeys.includes(completion.periodKey)
        ? reviseCompletion(completion, removedSession, log, rules)
        : completion,
    )
    .filter((completion) => completion !== undefined);
}
