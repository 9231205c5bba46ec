import type { DateRange } from '@/domain/calendar/dateRange';
import type { LocalDate } from '@/domain/calendar/localDate';
import { METRICS } from '@/domain/metrics/metrics';
import { CHALLENGE_REWARD_POINTS } from '@/domain/points/rewardPoints';
import type { Challenge } from './challenge';
import { type PeriodQuery, resolvePeriod } from './resolvePeriod';

export type ChallengeStatus = 'active' | 'completed' | 'expired';

export type ChallengeProgress = Challenge &
  DateRange & {
    title: string;
    rule: string;
    rewardPoints: number;
    status: ChallengeStatus;
  };

type ChallengeProgressInput = Omit<PeriodQuery, 'localDate'> & {
  today: LocalDate;
  /** Any date in the period. The default is `today`. */
  localDate?: LocalDate;
};

export function getChallengeProgress({
  period,
  log,
  rules,
  today,
  localDate = today,
}: ChallengeProgressInput): ChallengeProgress {
  const { periodKey, range, template, completion, qualifyingSessions } = resolvePeriod({
    period,
    localDate,
    log,
    rules,
  });
  const challenge = {
    ...range,
    id: periodKey,
    period,
    periodKey,
    templateId: template.id,
    title: template.title,
    rule: template.rule,
    rewardPoints: CHALLENGE_REWARD_POINTS[period],
  };
  if (completion) {
    const { target, progress } = completion;
    return { ...challenge, target, progress, status: 'completed' };
  }
  return {
    ...challenge,
    target: template.target,
    // Only saving a session completes a challenge. A deletion or a changed pool can raise the
    // metric to the target without a reward, and that must not be displayed as complete.
    progress: Math.min(METRICS[template.metric](qualifyingSessions), template.target - 1),
    status: range.lastDate < today ? 'expired' : 'active',
  };
}
