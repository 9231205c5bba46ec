import { buildTrainingLog, listDates, type LogEntry } from '@test/buildSession';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { addCalendarDays } from '@/domain/calendar/dayIndex';
import { type BlockType, GOALS, SPORTS } from '@/domain/exercises/exercise';
import { DURATIONS_MIN } from '@/domain/workouts/workout';

/** The histories that start here cross ISO week 53 and a new year. */
const MONDAY = '2026-12-21';

function listConsecutiveDays(count: number) {
  return listDates(MONDAY, count);
}

function listAlternateDays(count: number) {
  return listDates(MONDAY, count, 2);
}

function listActiveWeeks(count: number, stepDays = 7) {
  return listDates(MONDAY, count, stepDays).flatMap((date) => [date, addCalendarDays(date, 6)]);
}

function listSports(count: number) {
  return SPORTS.slice(0, count).map((sport) => ({ sport }));
}

function listDistinctSlots(count: number, blockType: BlockType = 'warmup'): LogEntry[] {
  return Array.from({ length: count }, (_, index) => ({
    slots: [{ exerciseId: `exercise-${index}`, blockType, gear: 'bodyweight', isCompleted: true }],
  }));
}

/** Completes every workout length up to `minutes`. */
function listDurationsUpTo(minutes: number) {
  return DURATIONS_MIN.filter((durationMin) => durationMin <= minutes).map((durationMin) => ({
    durationMin,
  }));
}

/** The badge, its threshold, and a function that builds a history with a given metric value. */
const CASES: [string, number, (value: number) => LogEntry[]][] = [
  ['double-up', 2, listConsecutiveDays],
  ['hat-trick', 3, listConsecutiveDays],
  ['high-five', 5, listConsecutiveDays],
  ['on-a-roll', 2, listActiveWeeks],
  ['rhythm-master', 4, listActiveWeeks],
  ['season-star', 8, listActiveWeeks],
  ['two-sport-star', 2, listSports],
  ['anywhere-athlete', 3, (count) => Array<LogEntry>(count).fill({ gear: ['bodyweight'] })],
  ['move-collector', 15, listDistinctSlots],
  ['time-traveler', 3, (count) => listDurationsUpTo(45).slice(0, count)],
  ['goal-getter', 4, (count) => GOALS.slice(0, count).map((goal) => ({ goal }))],
  ['all-rounder', 4, listSports],
  ['move-master', 22, listDistinctSlots],
  ['level-up', 20, listDurationsUpTo],
  ['kangaroo', 50, (count) => listDistinctSlots(count, 'plyo')],
  ['half-hour-hero', 30, listDurationsUpTo],
  ['strong-as-a-bear', 100, (count) => listDistinctSlots(count, 'strength')],
  ['the-big-one', 45, listDurationsUpTo],
  ['full-power', 10, (count) => [MONDAY, ...listAlternateDays(count)]],
  ['lift-off', 1, listAlternateDays],
  ['regular', 5, (count) => [MONDAY, ...listAlternateDays(count)]],
  ['cool-cat', 10, (count) => [MONDAY, ...listAlternateDays(count)]],
  ['super-20', 20, listAlternateDays],
  ['steady-champ', 12, (count) => listActiveWeeks(count, 14)],
  ['hall-of-fame', 50, listAlternateDays],
];

function listUnlockedIds(entries: LogEntry[]) {
  return buildTrainingLog(entries).badges.map(({ id }) => id);
}

it('has a case for every badge', () => {
  expect(CASES.map(([id]) => id)).toEqual(REWARD_RULES.badges.map(({ id }) => id));
});

describe.each(CASES)('%s', (id, threshold, buildEntries) => {
  it(`stays locked at ${threshold - 1}`, () => {
    expect(listUnlockedIds(buildEntries(threshold - 1))).not.toContain(id);
  });

  it(`unlocks at ${threshold}`, () => {
    expect(listUnlockedIds(buildEntries(threshold))).toContain(id);
  });
});
