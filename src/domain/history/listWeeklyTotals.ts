import { type DateRange, filterByDateRange, getPeriodRange } from '@/domain/calendar/dateRange';
import { addCalendarDays, DAYS_PER_WEEK } from '@/domain/calendar/dayIndex';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { Session } from '@/domain/sessions/session';
import { sumActiveMinutes } from '@/domain/sessions/sessionMinutes';

const WEEK_COUNT = 8;

export type WeeklyTotal = DateRange & {
  sessionCount: number;
  /** Minutes really spent. */
  minutes: number;
  /** Not rounded. Undefined for a week without sessions. */
  averageEffort: number | undefined;
};

function calculateAverageEffort(sessions: readonly Session[]): number | undefined {
  if (sessions.length === 0) {
    return undefined;
  }
  return sessions.reduce((sum, session) => sum + session.effort, 0) / sessions.length;
}

/** Returns 8 ISO weeks, oldest first; the last one contains `today`. Every session counts. */
export function listWeeklyTotals(sessions: readonly Session[], today: LocalDate): WeeklyTotal[] {
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const weeksAgo = WEEK_COUNT - 1 - index;
    const range = getPeriodRange('weekly', addCalendarDays(today, -weeksAgo * DAYS_PER_WEEK));
    const weekSessions = filterByDateRange(sessions, range);
    return {
      ...range,
      sessionCount: weekSessions.length,
      minutes: sumActiveMinutes(weekSessions),
      averageEffort: calculateAverageEffort(weekSessions),
    };
  });
}
