import { buildProfile } from '@test/buildProfile';
import { buildTrainingLog } from '@test/buildSession';
import { DEFAULT_NOW, renderApp } from '@test/renderApp';
import { advanceTime, press } from '@test/userActions';
import { act, screen } from '@testing-library/react-native';

type App = Awaited<ReturnType<typeof renderApp>>;

async function openChallenges(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await press('See all challenges');
  return app;
}

async function setDateInBackground({ setForeground }: App, date: Date) {
  setForeground(false);
  jest.setSystemTime(date);
  setForeground(true);
  await act(() => Promise.resolve());
}

it('acceptance check 12: the next Monday shows a new weekly challenge and the previous one as expired', async () => {
  const app = await openChallenges();
  expect(screen.getByLabelText(/^This week.*Train for 40 minutes in all/)).toBeOnTheScreen();

  await setDateInBackground(app, new Date(2027, 0, 18, 8));

  expect(screen.getByLabelText(/^This week.*Do 15 different moves/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Train for 40 minutes in all, Weekly · Jan 11–17, Expired'),
  ).toBeOnTheScreen();
});

describe.each([
  { appState: 'foreground', crossMidnight: () => advanceTime(120_000, 30_000) },
  {
    appState: 'background',
    crossMidnight: (app: App) => setDateInBackground(app, new Date(2027, 0, 11, 0, 1)),
  },
])('from Sunday 23:59 to Monday 00:01 in the $appState', ({ crossMidnight }) => {
  const options = { now: new Date(2027, 0, 10, 23, 59), log: buildTrainingLog(['2027-01-09']) };

  it('replaces both challenges on Home', async () => {
    const app = await renderApp(options);
    expect(screen.getByLabelText(/^Today: Work out with a full cooldown/)).toBeOnTheScreen();

    await crossMidnight(app);

    expect(screen.getByLabelText(/^Today: Work out with a full warm-up/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^This week: Train for 40 minutes in all/)).toBeOnTheScreen();
  });

  it('resets Saturday’s streak on Home', async () => {
    const app = await renderApp(options);
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();

    await crossMidnight(app);

    expect(screen.getByText('No streak yet')).toBeOnTheScreen();
  });

  it('replaces both challenges on Challenges', async () => {
    const app = await openChallenges(options);

    await crossMidnight(app);

    expect(screen.getByLabelText(/^Today.*Work out with a full warm-up/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^This week.*Train for 40 minutes in all/)).toBeOnTheScreen();
  });

  it('lists the previous daily and weekly challenges as expired', async () => {
    const app = await openChallenges(options);

    await crossMidnight(app);

    expect(screen.getByLabelText(/Daily · Sun, Jan 10, Expired$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Weekly · Jan 4–10.*, Expired$/)).toBeOnTheScreen();
  });
});

it('shows the progress of the weekly challenge', async () => {
  await openChallenges({ log: buildTrainingLog(['2027-01-11']) });

  expect(screen.getByLabelText(/^This week · ends Sunday.*15 of 40, 150 points/)).toBeOnTheScreen();
});

it('marks a current challenge as completed', async () => {
  await openChallenges({ log: buildTrainingLog(['2027-01-14']) });

  expect(screen.getByText('Today · completed')).toBeOnTheScreen();
});

it('lists a past completed challenge with its reward', async () => {
  await openChallenges({ log: buildTrainingLog(['2027-01-11']) });

  expect(screen.getByLabelText(/Daily · Mon, Jan 11, Completed, \+50 pts$/)).toBeOnTheScreen();
});

it('shows the progress that an expired challenge reached', async () => {
  await openChallenges({ now: new Date(2027, 0, 18, 8), log: buildTrainingLog(['2027-01-11']) });

  expect(screen.getByLabelText(/Weekly · Jan 11–17 · 15 of 40, Expired$/)).toBeOnTheScreen();
});

it('has no past challenges on the athlete’s first day', async () => {
  await openChallenges({ profile: buildProfile({ createdAt: DEFAULT_NOW.toISOString() }) });

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

it('lists two more weeks on "Show earlier"', async () => {
  await openChallenges();

  await press('Show earlier');

  expect(screen.getAllByLabelText(/, Expired$/)).toHaveLength(32);
});
