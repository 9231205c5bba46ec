import { buildSession, buildTrainingLog, listDates } from '@test/buildSession';
import { getStreakSummary } from '../getStreakSummary';

const { sessions: MONDAY_TO_WEDNESDAY } = buildTrainingLog(listDates('2027-01-11', 3));

describe('getStreakSummary', () => {
  it('lists the week from Monday to Sunday', () => {
    const { week } = getStreakSummary([], '2027-01-17');

    expect(week.map(({ date }) => date)).toEqual(listDates('2027-01-11', 7));
  });

  it('marks today', () => {
    const { week } = getStreakSummary([], '2027-01-14');

    expect(week.filter(({ isToday }) => isToday)).toMatchObject([{ date: '2027-01-14' }]);
  });

  it('marks the training days up to today', () => {
    const { week } = getStreakSummary(MONDAY_TO_WEDNESDAY, '2027-01-12');

    expect(week.filter((day) => day.isTrainingDay)).toMatchObject([
      { date: '2027-01-11' },
      { date: '2027-01-12' },
    ]);
  });

  it('ignores a session that does not qualify', () => {
    const session = buildSession({ localDate: '2027-01-14', completedItems: 5 });

    expect(getStreakSummary([session], '2027-01-14').hasTrainedToday).toBe(false);
  });

  it.each([
    ['2027-01-13', 30, 40],
    ['2027-01-14', 40, 0],
    ['2027-01-15', 0, 0],
  ])(
    'on %s offers %i percent today and %i tomorrow',
    (today, todayBonusPercent, tomorrowBonusPercent) => {
      expect(getStreakSummary(MONDAY_TO_WEDNESDAY, today)).toMatchObject({
        todayBonusPercent,
        tomorrowBonusPercent,
      });
    },
  );
});
