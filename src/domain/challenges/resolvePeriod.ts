import { type DateRange, filterByDateRange, getPeriodRange } from '@/domain/calendar/dateRange';
import { getPeriodKey } from '@/domain/calendar/getPeriodKey';
import type { LocalDate } from '@/domain/calendar/localDate';
import { isQualifying } from '@/domain/sessions/qualification';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import type { Session } from '@/domain/sessions/session';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import type { ChallengePeriod, ChallengeTemplate, CompletedChallenge } from './challenge';
import { selectChallengeTemplate } from './selectChallengeTemplate';

export type PeriodQuery = {
  period: ChallengePeriod;
  /** Any date in the period. */
  localDate: LocalDate;
  log: TrainingLog;
  rules: RewardRules;
};

type ResolvedPeriod = {
  periodKey: string;
  range: DateRange;
  template: ChallengeTemplate;
  completion: CompletedChallenge | undefined;
  qualifyingSessions: Session[];
};

/** A stored completion determines the template, because a changed pool selects different ones. */
export function resolvePeriod({ period, localDate, log, rules }: PeriodQuery): ResolvedPeriod {
  const periodKey = getPeriodKey(period, localDate);
  const range = getPeriodRange(period, localDate);
  const completion = log.challenges.find((challenge) => challenge.periodKey === periodKey);
  const template =
    rules.challengeTemplates.find(({ id }) => id === completion?.templateId) ??
    selectChallengeTemplate(rules.challengeTemplates, period, localDate);
  const qualifyingSessions = filterByDateRange(log.sessions, range).filter(isQualifying);
  return { periodKey, range, template, completion, qualifyingSessions };
}
