const MIN_BONUS_STREAK_DAYS = 2;
const BONUS_PERCENT_PER_DAY = 10;
const MAX_BONUS_PERCENT = 50;

/** A single day is not a streak yet, so days 1 to 5 give 0, 20, 30, 40 and 50 percent. */
export function getBonusPercent(streakDays: number): number {
  if (streakDays < MIN_BONUS_STREAK_DAYS) {
    return 0;
  }
  return Math.min(streakDays * BONUS_PERCENT_PER_DAY, MAX_BONUS_PERCENT);
}
