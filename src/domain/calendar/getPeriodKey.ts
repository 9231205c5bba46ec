import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import type { ChallengePeriod } from '@/domain/challenges/challenge';
import { type LocalDate, parseLocalDate } from './localDate';

/** Returns `2025-03-14` for a day, or `2025-W11` (ISO week-numbering year) for a week. */
export function getPeriodKey(period: ChallengePeriod, localDate: LocalDate): string {
  if (period === 'daily') {
    return localDate;
  }
  const date = parseLocalDate(localDate);
  return `${getISOWeekYear(date)}-W${String(getISOWeek(date)).padStart(2, '0')}`;
}
