import { buildSessionDraft, buildTrainingLog, listDates } from '@test/buildSession';
import type { SessionSlot } from '@/domain/sessions/session';
import { groupSessionsByWeek } from '../groupSessionsByWeek';
import { listWeeklyTotals } from '../listWeeklyTotals';
import { summarizeBlocks } from '../summarizeBlocks';

const TODAY = '2027-01-14';

describe('listWeeklyTotals', () => {
  it('totals the real minutes and averages the effort of every session in a week', () => {
    const { sessions } = buildTrainingLog([
      { localDate: '2027-01-11', effort: 2, activeSec: 840 },
      { localDate: '2027-01-12', effort: 5, activeSec: 120, completedItems: 1 },
    ]);

    expect(listWeeklyTotals(sessions, TODAY).at(-1)).toEqual({
      firstDate: '2027-01-11',
      lastDate: '2027-01-17',
      sessionCount: 2,
      minutes: 16,
      averageEffort: 3.5,
    });
  });

  it('has no average effort for a week without sessions', () => {
    expect(listWeeklyTotals([], TODAY)[0]).toMatchObject({ minutes: 0, averageEffort: undefined });
  });

  it('excludes sessions outside the 8 weeks', () => {
    const { sessions } = buildTrainingLog(['2026-11-22', '2026-11-23', '2027-01-18']);

    expect(listWeeklyTotals(sessions, TODAY).map(({ minutes }) => minutes)).toEqual([
      15, 0, 0, 0, 0, 0, 0, 0,
    ]);
  });
});

describe('groupSessionsByWeek', () => {
  it('orders weeks and sessions newest first', () => {
    const log = buildTrainingLog(['2027-01-11', '2027-01-10', '2027-01-13']);

    const dates = groupSessionsByWeek(log, TODAY).map((week) =>
      week.entries.map(({ session }) => session.localDate),
    );

    expect(dates).toEqual([['2027-01-13', '2027-01-11'], ['2027-01-10']]);
  });

  it('numbers the weeks relative to today', () => {
    const log = buildTrainingLog(['2026-12-31', TODAY, '2027-01-18']);

    expect(groupSessionsByWeek(log, TODAY).map(({ weeksAgo }) => weeksAgo)).toEqual([-1, 0, 2]);
  });

  it('gives an entry its rest reason across a week boundary', () => {
    const log = buildTrainingLog(listDates('2027-01-09', 3));

    expect(groupSessionsByWeek(log, TODAY)[0].entries[0].restReason).toBe('consecutiveDays');
  });
});

describe('summarizeBlocks', () => {
  it('counts the rounds and slots of each block', () => {
    const { slots } = buildSessionDraft({ durationMin: 20, completedItems: 12 });

    expect(summarizeBlocks(slots)).toMatchObject([
      { blockType: 'warmup', rounds: 1, completedCount: 3, plannedCount: 3 },
      { blockType: 'strength', rounds: 2, completedCount: 6, plannedCount: 6 },
      { blockType: 'plyo', rounds: 2, completedCount: 3, plannedCount: 4 },
      { blockType: 'cooldown', rounds: 1, completedCount: 0, plannedCount: 3 },
    ]);
  });

  it('lists an exercise once for each gear that it used', () => {
    const slot: SessionSlot = {
      exerciseId: 'squat',
      blockType: 'strength',
      gear: 'bodyweight',
      isCompleted: true,
    };

    const [block] = summarizeBlocks([
      { ...slot, gear: 'bands' },
      slot,
      { ...slot, isCompleted: false },
    ]);

    expect(block.exercises).toEqual([
      { exerciseId: 'squat', gear: 'bands', completedCount: 1, plannedCount: 1 },
      { exerciseId: 'squat', gear: 'bodyweight', completedCount: 1, plannedCount: 2 },
    ]);
  });
});
