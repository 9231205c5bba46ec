import { buildTrainingLog, listDates } from '@test/buildSession';
import { createMemoryStorage } from '@test/createMemoryStorage';
import { press } from '@test/userActions';
import { screen } from '@testing-library/react-native';
import { listChartLabels, listRowLabels, openHistory } from './historyActions';

describe('without sessions', () => {
  it('shows the empty state', async () => {
    await openHistory();

    expect(screen.getByText('No workouts yet — pick a duration on Home.')).toBeOnTheScreen();
  });

  it('leads to Home', async () => {
    await openHistory();

    await press('Go to Home');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('the list', () => {
  it('shows the newest session first, with its sport, minutes, date, points and effort', async () => {
    await openHistory({
      log: buildTrainingLog([
        { localDate: '2027-01-11', sport: 'tennis', durationMin: 30, effort: 4 },
        { localDate: '2027-01-13', effort: 1 },
      ]),
    });

    expect(listRowLabels()).toEqual([
      'Soccer · 15 min, Wed, Jan 13 · +150 pts, Easy',
      'Tennis · 30 min, Mon, Jan 11 · +300 pts, Hard',
    ]);
  });

  it('shows the minutes really spent on a partial session', async () => {
    await openHistory({ log: buildTrainingLog([{ completedItems: 6, activeSec: 420 }]) });

    expect(listRowLabels()).toEqual(['Soccer · 7 min, Thu, Jan 14 · Partial · +75 pts, Solid']);
  });

  it('names this week and last week', async () => {
    await openHistory({ log: buildTrainingLog(['2027-01-10', '2027-01-11']) });

    const headings = screen.getAllByRole('heading', { name: /week$/ });

    expect(headings.map((heading) => heading.children)).toEqual([['This week'], ['Last week']]);
  });

  it('marks the third training day in a row', async () => {
    await openHistory({ log: buildTrainingLog(listDates('2027-01-04', 3)) });

    expect(screen.getAllByText('Rest advised: 3+ days in a row')).toHaveLength(1);
  });

  it('marks the second all-out session in a row', async () => {
    await openHistory({
      log: buildTrainingLog([
        { localDate: '2027-01-04', effort: 5 },
        { localDate: '2027-01-07', effort: 5 },
      ]),
    });

    expect(screen.getAllByText('Rest advised: all out twice in a row')).toHaveLength(1);
  });
});

describe('the rest advice', () => {
  it('tells the parent when a rest day helps', async () => {
    await openHistory({ log: buildTrainingLog(listDates('2027-01-11', 3)) });

    expect(screen.getByText(/Your athlete has trained three or more days/)).toBeOnTheScreen();
  });

  it('ends after the rest day', async () => {
    await openHistory({ log: buildTrainingLog(listDates('2027-01-10', 3)) });

    expect(screen.queryByText('A rest day helps')).toBeNull();
  });
});

describe('dates', () => {
  it('includes the year of a session in another year', async () => {
    await openHistory({ log: buildTrainingLog(['2026-12-22']) });

    expect(listRowLabels()).toEqual([expect.stringContaining('Dec 22, 2026')]);
  });

  it('groups ISO week 53 under one heading with both years', async () => {
    await openHistory({ log: buildTrainingLog(['2026-12-28', '2027-01-03']) });

    expect(screen.getByRole('heading', { name: 'Dec 28, 2026–Jan 3, 2027' })).toBeOnTheScreen();
  });

  it.each([
    ['crosses midnight', new Date(2027, 0, 10, 23, 55)],
    ['started on a later date in the current time zone', new Date(2027, 0, 11, 9)],
    ['started on an earlier date in the current time zone', new Date(2027, 0, 9, 20)],
  ])('keeps the stored date of a session that %s', async (_description, startedAt) => {
    await openHistory({
      log: buildTrainingLog([{ localDate: '2027-01-10', startedAt: startedAt.toISOString() }]),
    });

    expect(listRowLabels()).toEqual([expect.stringContaining('Sun, Jan 10')]);
  });

  it('lists a later session under its own dates after the clock is set back', async () => {
    await openHistory({ log: buildTrainingLog(['2027-01-13', '2027-01-20']) });

    expect(screen.getByRole('heading', { name: 'Jan 18–24' })).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  it('describes each of 8 ISO weeks to a screen reader, across a new year', async () => {
    await openHistory({
      log: buildTrainingLog([
        { localDate: '2026-12-28', effort: 2 },
        { localDate: '2027-01-03', effort: 5, activeSec: 600 },
        { localDate: '2027-01-11', effort: 4 },
      ]),
    });

    expect(listChartLabels()).toEqual([
      'Nov 23–29, 2026: no workouts',
      'Nov 30–Dec 6, 2026: no workouts',
      'Dec 7–13, 2026: no workouts',
      'Dec 14–20, 2026: no workouts',
      'Dec 21–27, 2026: no workouts',
      'Dec 28, 2026–Jan 3, 2027: 25 minutes, average effort 3.5 of 5',
      'Jan 4–10: no workouts',
      'Jan 11–17: 15 minutes, average effort 4.0 of 5',
    ]);
  });

  it.each([
    ['spring', '2027-03-14', '2027-03-15', 'Mar 8–14', 'Mar 15–21'],
    ['autumn', '2027-11-07', '2027-11-08', 'Nov 1–7', 'Nov 8–14'],
  ])(
    'starts a week on the Monday after the %s daylight-saving change',
    async (_season, sunday, monday, previousWeek, currentWeek) => {
      const now = new Date(`${monday}T00:30`);
      await openHistory({ now, log: buildTrainingLog([sunday, monday]) });

      expect(listChartLabels().slice(-2)).toEqual([
        `${previousWeek}: 15 minutes, average effort 3.0 of 5`,
        `${currentWeek}: 15 minutes, average effort 3.0 of 5`,
      ]);
    },
  );
});

it('reports an unreadable record beside the readable sessions', async () => {
  const storage = createMemoryStorage(new Map([['session:truncated', '{"version":1,"da']]));

  await openHistory({ storage, log: buildTrainingLog(['2027-01-13']) });

  expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 workout')).toBeOnTheScreen();
});
