import { METRICS } from '@/domain/metrics/metrics';
import { isQualifying } from '@/domain/sessions/qualification';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import type { ScoredSession } from '@/domain/sessions/session';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import { CHALLENGE_PERIODS, type CompletedChallenge } from './challenge';
import { resolvePeriod } from './resolvePeriod';

/** Returns the challenges that `session`, which is not in `log` yet, completes. */
export function listNewCompletions(
  session: ScoredSession,
  log: TrainingLog,
  rules: RewardRules,
): CompletedChallenge[] {
  if (!isQualifying(session)) {
    return [];
  }
  return CHALLENGE_PERIODS.flatMap((period) => {
    const { periodKey, template, completion, qualifyingSessions } = resolvePeriod({
      period,
      localDate: session.localDate,
      log,
      rules,
    });
    const { metric, target } = template;
    if (completion || METRICS[metric]([...qualifyingSessions, session]) < target) {
      return [];
    }
    return {
      id: periodKey,
      period,
      periodKey,
      templateId: template.id,
      target,
      progress: target,
      completedAt: session.endedAt,
      sessionId: session.id,
    };
  });
}
