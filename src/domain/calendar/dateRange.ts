import type { ChallengePeriod } from '@/domain/challenges/challenge';
import { addCalendarDays, DAYS_PER_WEEK, getWeekStart } from './dayIndex';
import type { LocalDate } from './localDate';

/** Both dates are inclusive. */
export type DateRange = {
  firstDate: LocalDate;
  lastDate: LocalDate;
};

/** Returns the day, or the Monday-to-Sunday week, that contains `localDate`. */
export function getPeriodRange(period: ChallengePeriod, localDate: LocalDate): DateRange {
  if (period === 'daily') {
    return { firstDate: localDate, lastDate: localDate };
  }
  const firstDate = getWeekStart(localDate);
  return { firstDate, lastDate: addCalendarDays(firstDate, DAYS_PER_WEEK - 1) };
}

export function filterByDateRange<Item extends { localDate: LocalDate }>(
  items: readonly Item[],
  { firstDate, lastDate }: DateRange,
): Item[] {
  return items.filter(({ localDate }) => localDate >= firstDate && localDate <= lastDate);
}
