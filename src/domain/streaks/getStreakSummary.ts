import { addCalendarDays, DAYS_PER_WEEK, getWeekStart } from '@/domain/calendar/dayIndex';
import type { LocalDate } from '@/domain/calendar/localDate';
import { getBonusPercent } from '@/domain/points/getBonusPercent';
import { listQualifyingDates } from '@/domain/sessions/qualification';
import type { ScoredSession } from '@/domain/sessions/session';
import { calculateStreak } from './calculateStreak';

export type StreakDay = {
  date: LocalDate;
  /** False after today, so that the week agrees with `currentStreak` when the clock is set back. */
  isTrainingDay: boolean;
  isToday: boolean;
};

export type StreakSummary = {
  currentStreak: number;
  hasTrainedToday: boolean;
  /** The bonus of a qualifying workout today. */
  todayBonusPercent: number;
  /** The bonus of a qualifying workout tomorrow, if there is no further one today. */
  tomorrowBonusPercent: number;
  /** Monday to Sunday. */
  week: StreakDay[];
};

export function getStreakSummary(
  sessions: readonly ScoredSession[],
  today: LocalDate,
): StreakSummary {
  const dates = listQualifyingDates(sessions);
  const { currentStreak } = calculateStreak(dates, today);
  const hasTrainedToday = dates.includes(today);
  const weekStart = getWeekStart(today);
  return {
    currentStreak,
    hasTrainedToday,
    todayBonusPercent: getBonusPercent(hasTrainedToday ? currentStreak : currentStreak + 1),
    tomorrowBonusPercent: getBonusPercent(hasTrainedToday ? currentStreak + 1 : 1),
    week: Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
      const date = addCalendarDays(weekStart, dayOffset);
      return {
        date,
        isTrainingDay: date <= today && dates.includes(date),
        isToday: date === today,
      };
    }),
  };
}
