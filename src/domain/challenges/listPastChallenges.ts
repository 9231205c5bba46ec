import { filterByDateRange } from '@/domain/calendar/dateRange';
import { addCalendarDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar/dayIndex';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import { type ChallengeProgress, getChallengeProgress } from './getChallengeProgress';

const PAST_WEEK_COUNT = 8;

type PastChallengesInput = {
  log: TrainingLog;
  rules: RewardRules;
  /** The athlete's first date. Periods that ended before it are not listed. */
  startDate: LocalDate;
  today: LocalDate;
};

/**
 * Returns the challenges that ended in the current week or the 8 before it, newest first. A weekly
 * challenge follows the daily challenge of its Sunday.
 */
export function listPastChallenges({
  log,
  rules,
  startDate,
  today,
}: PastChallengesInput): ChallengeProgress[] {
  const firstDate = addCalendarDays(getWeekStart(today), -PAST_WEEK_COUNT * DAYS_PER_WEEK);
  const sessions = filterByDateRange(log.sessions, { firstDate, lastDate: today });
  const query = { log: { ...log, sessions }, rules, today };

  const challenges: ChallengeProgress[] = [];
  let followingDate = today;
  while (followingDate > firstDate && followingDate > startDate) {
    const localDate = addCalendarDays(followingDate, -1);
    challenges.push(getChallengeProgress({ ...query, period: 'daily', localDate }));
    const isSunday = followingDate === getWeekStart(followingDate);
    if (isSunday) {
      challenges.push(getChallengeProgress({ ...query, period: 'weekly', localDate }));
    }
    followingDate = localDate;
  }
  return challenges;
}
