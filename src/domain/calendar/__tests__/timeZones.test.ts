/** @jest-environment ./test/timeZoneEnvironment.js */
import { buildRewardRules } from '@test/buildRewardRules';
import { buildTrainingLog, listDates } from '@test/buildSession';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { getChallengeProgress } from '@/domain/challenges/getChallengeProgress';
import { selectChallengeTemplate } from '@/domain/challenges/selectChallengeTemplate';
import { groupSessionsByWeek } from '@/domain/history/groupSessionsByWeek';
import { listWeeklyTotals } from '@/domain/history/listWeeklyTotals';
import { calculateStats } from '@/domain/sessions/calculateStats';
import { addCalendarDays, getWeekStart } from '../dayIndex';
import { getPeriodKey } from '../getPeriodKey';
import { parseLocalDate, toLocalDate } from '../localDate';

declare function setTimeZone(timeZone: string): void;

/** `offsets` are the values of `getTimezoneOffset` in January and July. */
const TIME_ZONES = [
  { timeZone: 'UTC', offsets: [0, 0] },
  { timeZone: 'America/New_York', offsets: [300, 240] },
  { timeZone: 'America/Santiago', offsets: [180, 240] },
  { timeZone: 'Asia/Kolkata', offsets: [-330, -330] },
  { timeZone: 'Australia/Lord_Howe', offsets: [-660, -630] },
  { timeZone: 'Pacific/Kiritimati', offsets: [-840, -840] },
];

function buildEntryAt(instant: Date) {
  return { localDate: toLocalDate(instant), startedAt: instant.toISOString() };
}

describe.each(TIME_ZONES)('in $timeZone', ({ timeZone, offsets }) => {
  beforeEach(() => setTimeZone(timeZone));

  it('runs with the UTC offsets of the time zone', () => {
    const instants = [new Date('2027-01-15T00:00Z'), new Date('2027-07-15T00:00Z')];

    expect(instants.map((instant) => instant.getTimezoneOffset())).toEqual(offsets);
  });

  it('changes the date at local midnight', () => {
    const instants = [new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 11, 0, 1)];

    expect(instants.map(toLocalDate)).toEqual(['2027-01-10', '2027-01-11']);
  });

  it('parses every date of a year to an instant on that date', () => {
    const dates = listDates('2027-01-01', 365);

    expect(dates.map(parseLocalDate).map(toLocalDate)).toEqual(dates);
  });

  it('adds days across a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('uses the date as the daily key', () => {
    expect(getPeriodKey('daily', '2025-03-14')).toBe('2025-03-14');
  });

  it.each([
    ['2025-03-14', '2025-W11'],
    ['2024-12-30', '2025-W01'],
    ['2026-12-28', '2026-W53'],
    ['2027-01-03', '2026-W53'],
    ['2027-01-04', '2027-W01'],
  ])('gives %s the weekly key %s', (date, expected) => {
    expect(getPeriodKey('weekly', date)).toBe(expected);
  });

  it('changes the weekly key exactly on each week start of a year', () => {
    const dates = listDates('2027-01-01', 365);

    const changeDates = dates.filter(
      (date) => getPeriodKey('weekly', date) !== getPeriodKey('weekly', addCalendarDays(date, -1)),
    );

    expect(changeDates).toEqual(dates.filter((date) => date === getWeekStart(date)));
  });

  it('selects the same templates as every other time zone', () => {
    const templateIds = (['daily', 'weekly'] as const).map(
      (period) => selectChallengeTemplate(REWARD_RULES.challengeTemplates, period, '2027-01-11').id,
    );

    expect(templateIds).toEqual(['start-your-engine', 'minute-maker']);
  });

  describe('across clock and calendar changes', () => {
    it.each([
      [0, 30],
      [23, 30],
    ])('keeps a streak at %i:%i through both daylight-saving changes', (hour, minute) => {
      const entries = Array.from({ length: 260 }, (_, dayOffset) =>
        buildEntryAt(new Date(2027, 2, 1 + dayOffset, hour, minute)),
      );

      expect(calculateStats(buildTrainingLog(entries), '2027-11-15').currentStreak).toBe(260);
    });

    it('pays the challenge of the start date for a workout that crosses midnight', () => {
      const log = buildTrainingLog([buildEntryAt(new Date(2027, 0, 10, 23, 55))], {
        rules: buildRewardRules('show-up', 'threes-the-charm'),
      });

      expect(log.challenges).toMatchObject([{ periodKey: '2027-01-10' }]);
    });

    it('keeps a streak across a new year', () => {
      const log = buildTrainingLog(listDates('2026-12-30', 6));

      expect(calculateStats(log, '2027-01-04').currentStreak).toBe(6);
    });

    it('groups ISO week 53 as one History week', () => {
      const log = buildTrainingLog(['2026-12-28', '2027-01-03', '2027-01-04']);

      expect(groupSessionsByWeek(log, '2027-01-04')).toMatchObject([
        { firstDate: '2027-01-04', lastDate: '2027-01-10', minutes: 15 },
        { firstDate: '2026-12-28', lastDate: '2027-01-03', minutes: 30 },
      ]);
    });

    it('starts every chart week on Monday across a daylight-saving change', () => {
      const weeks = listWeeklyTotals([], '2027-04-18');

      expect(weeks.map(({ firstDate }) => firstDate)).toEqual(listDates('2027-02-22', 8, 7));
    });

    it('keeps the History week of a Sunday-night session after travel', () => {
      const log = buildTrainingLog([buildEntryAt(new Date(2027, 0, 10, 23, 30))]);

      setTimeZone('Pacific/Auckland');

      expect(groupSessionsByWeek(log, '2027-01-11')).toMatchObject([{ lastDate: '2027-01-10' }]);
    });

    it('continues a streak after travel', () => {
      const log = buildTrainingLog([buildEntryAt(new Date(2027, 0, 10, 0, 30))]);

      setTimeZone('Pacific/Honolulu');
      const laterLog = buildTrainingLog([buildEntryAt(new Date(2027, 0, 11, 23, 30))], { log });

      expect(calculateStats(laterLog, '2027-01-11').currentStreak).toBe(2);
    });

    it('keeps later sessions out of the current streak after the clock is set back', () => {
      const log = buildTrainingLog(listDates('2027-01-11', 4));

      expect(calculateStats(log, toLocalDate(new Date(2027, 0, 12, 0, 1)))).toMatchObject({
        sessionCount: 4,
        currentStreak: 2,
        bestStreak: 4,
      });
    });
  });

  it('expires the weekly challenge at Monday 00:00', () => {
    const query = { log: buildTrainingLog([]), rules: REWARD_RULES, localDate: '2027-01-10' };
    const instants = [new Date(2027, 0, 10, 23, 59), new Date(2027, 0, 11, 0, 1)];

    const statuses = instants.map(
      (now) => getChallengeProgress({ ...query, period: 'weekly', today: toLocalDate(now) }).status,
    );

    expect(statuses).toEqual(['active', 'expired']);
  });
});
