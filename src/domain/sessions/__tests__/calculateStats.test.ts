import { buildRewardRules } from '@test/buildRewardRules';
import { buildSession, buildTrainingLog, listDates } from '@test/buildSession';
import { calculateStats } from '../calculateStats';
import { EMPTY_TRAINING_LOG } from '../trainingLog';

const TODAY = '2027-01-14';

describe('calculateStats', () => {
  it('returns zeros for an empty log', () => {
    expect(calculateStats(EMPTY_TRAINING_LOG, TODAY)).toEqual({
      totalPoints: 0,
      currentStreak: 0,
      bestStreak: 0,
      sessionCount: 0,
      totalMinutes: 0,
    });
  });

  it('adds the challenge rewards to the session points', () => {
    const log = buildTrainingLog(listDates('2027-01-11', 3), { rules: buildRewardRules() });

    expect(calculateStats(log, TODAY).totalPoints).toBe(150 + 180 + 195 + 3 * 50 + 150);
  });

  it('sums the rounded real minutes of the sessions', () => {
    const log = buildTrainingLog([{ activeSec: 630 }, { activeSec: 630 }]);

    expect(calculateStats(log, TODAY).totalMinutes).toBe(22);
  });

  it('counts a session under half as a workout but not for the streak', () => {
    const log = buildTrainingLog([{ localDate: TODAY, completedItems: 5 }]);

    expect(calculateStats(log, TODAY)).toMatchObject({ lastWorkoutDate: TODAY, currentStreak: 0 });
  });

  it('takes the later start as the last session of a day', () => {
    const log = buildTrainingLog([
      { id: 'evening', localDate: TODAY, startedAt: '2027-01-14T18:00:00.000Z' },
      { id: 'morning', localDate: TODAY, startedAt: '2027-01-14T08:00:00.000Z' },
    ]);

    expect(calculateStats(log, TODAY).lastSession?.id).toBe('evening');
  });

  it('prefers a last session that is not after today', () => {
    const log = buildTrainingLog(['2028-01-01', '2027-01-10']);

    expect(calculateStats(log, TODAY).lastWorkoutDate).toBe('2027-01-10');
  });

  it('has a last session when every session is after today', () => {
    expect(calculateStats(buildTrainingLog(['2028-01-01']), TODAY).lastWorkoutDate).toBe(
      '2028-01-01',
    );
  });

  it('totals 3,650 sessions', () => {
    const sessions = listDates('2017-01-17', 3650).map((localDate) => buildSession({ localDate }));

    expect(calculateStats({ ...EMPTY_TRAINING_LOG, sessions }, TODAY)).toMatchObject({
      totalPoints: 3650 * 150,
      totalMinutes: 3650 * 15,
      currentStreak: 3650,
    });
  });
});
