import { toDayIndex } from '@/domain/calendar/dayIndex';
import type { LocalDate } from '@/domain/calendar/localDate';
import { getLongestRunLength, listRuns } from './runs';

export type Streak = {
  /** The run that ends today or yesterday. Dates after today are not counted. */
  currentStreak: number;
  /** The longest run among all dates, including those after today. */
  bestStreak: number;
};

/** `qualifyingDates` may be unordered and contain repeats. */
export function calculateStreak(qualifyingDates: readonly LocalDate[], today: LocalDate): Streak {
  const todayIndex = toDayIndex(today);
  const runs = listRuns(qualifyingDates.map(toDayIndex));
  const currentRun = runs.find((run) => run.first <= todayIndex && run.last >= todayIndex - 1);
  return {
    currentStreak: currentRun ? Math.min(currentRun.last, todayIndex) - currentRun.first + 1 : 0,
    bestStreak: getLongestRunLength(runs),
  };
}
