import type { LocalDate } from './localDate';

export const DAYS_PER_WEEK = 7;

const MS_PER_DAY = 86_400_000;
/** Day index 0, 1970-01-01, is a Thursday. */
const EPOCH_DAYS_AFTER_MONDAY = 3;

/**
 * Returns the number of days since 1970-01-01. `Date.parse` reads a date-only string as UTC, where
 * every day has 24 hours, so the result is an integer that no time zone affects.
 */
export function toDayIndex(localDate: LocalDate): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

/** Consecutive ISO weeks have consecutive indexes, also across a new year. */
export function toWeekIndex(localDate: LocalDate): number {
  return Math.floor((toDayIndex(localDate) + EPOCH_DAYS_AFTER_MONDAY) / DAYS_PER_WEEK);
}

function fromDayIndex(dayIndex: number): LocalDate {
  return new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

export function addCalendarDays(localDate: LocalDate, dayCount: number): LocalDate {
  return fromDayIndex(toDayIndex(localDate) + dayCount);
}

/** Returns the Monday of the ISO week that contains `localDate`. */
export function getWeekStart(localDate: LocalDate): LocalDate {
  return fromDayIndex(toWeekIndex(localDate) * DAYS_PER_WEEK - EPOCH_DAYS_AFTER_MONDAY);
}
