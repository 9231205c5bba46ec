import { buildProfile } from '@test/buildProfile';
import { buildTrainingLog } from '@test/buildSession';
import { createMemoryStorage } from '@test/createMemoryStorage';
import { renderApp } from '@test/renderApp';
import { advanceTime, press } from '@test/userActions';
import { screen } from '@testing-library/react-native';

const TRUNCATED_RECORD = '{"version":1,"data":{"id":"trunc';

function createDamagedStorage() {
  return createMemoryStorage(new Map([['session:truncated', TRUNCATED_RECORD]]));
}

describe('Home', () => {
  it('invites a new athlete to earn the first badge', async () => {
    await renderApp();
    expect(screen.getByText('Finish 1 workout to earn Lift-Off.')).toBeOnTheScreen();
  });

  it('shows a nickname with markup characters as typed', async () => {
    await renderApp({ profile: buildProfile({ nickname: '<b>{{x}}$t(appName)' }) });
    expect(screen.getByText('Welcome, <b>{{x}}$t(appName)')).toBeOnTheScreen();
  });

  it('shows the last workout with its real minutes', async () => {
    await renderApp({
      log: buildTrainingLog([{ localDate: '2027-01-13', activeSec: 720, effort: 5 }]),
    });
    expect(screen.getByLabelText('Last workout, Wed · Soccer · 12 min, All out')).toBeOnTheScreen();
  });

  it('adds challenge rewards to the total points', async () => {
    await renderApp({ log: buildTrainingLog(['2027-01-14']) });
    expect(screen.getByLabelText('200 total points')).toBeOnTheScreen();
  });

  it('shows the progress of the weekly challenge', async () => {
    await renderApp({ log: buildTrainingLog(['2027-01-12']) });
    expect(screen.getByLabelText(/^This week: .* 15 of 40, 150 points/)).toBeOnTheScreen();
  });
});

describe('the streak card', () => {
  it('marks the training days of the week', async () => {
    await renderApp({ log: buildTrainingLog(['2027-01-10', '2027-01-12']) });
    expect(screen.getByLabelText(/, trained$/)).toHaveAccessibleName('Tuesday, Jan 12, trained');
  });

  it('shows the bonus of a workout today', async () => {
    await renderApp({ log: buildTrainingLog(['2027-01-12', '2027-01-13']) });
    expect(screen.getByText('+30% today')).toBeOnTheScreen();
  });

  it('replaces the bonus with rest advice after 3 days in a row', async () => {
    await renderApp({ log: buildTrainingLog(['2027-01-11', '2027-01-12', '2027-01-13']) });
    expect(screen.getByText('A rest day helps')).toBeOnTheScreen();
    expect(screen.queryByText(/% today/)).not.toBeOnTheScreen();
  });

  it('advises rest after two sessions rated 5', async () => {
    const log = buildTrainingLog([
      { localDate: '2027-01-11', effort: 5 },
      { localDate: '2027-01-13', effort: 5 },
    ]);
    await renderApp({ log });
    expect(screen.getByText(/all out twice in a row/)).toBeOnTheScreen();
  });

  it('resets at the midnight that ends a day without training', async () => {
    await renderApp({ now: new Date(2027, 0, 10, 23, 59), log: buildTrainingLog(['2027-01-09']) });
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();

    await advanceTime(60_000, 60_000);

    expect(screen.getByText('No streak yet')).toBeOnTheScreen();
  });

  it('is recomputed when the clock is set back', async () => {
    const log = buildTrainingLog(['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14']);
    const { setForeground } = await renderApp({ log });

    setForeground(false);
    jest.setSystemTime(new Date(2027, 0, 12, 12));
    setForeground(true);

    expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  });
});

describe('today’s setup', () => {
  async function chooseTennis() {
    await press(/^Change today’s setup/);
    await advanceTime(100);
    await press('Tennis', 'radio');
  }

  it('applies to the next workout', async () => {
    await renderApp();
    await chooseTennis();
    await press('Use this setup');
    await press('15 minutes');
    expect(screen.getByText('Tennis · Build strength')).toBeOnTheScreen();
  });

  it('does not edit the profile', async () => {
    const { readStoredData } = await renderApp();
    await chooseTennis();
    await press('Use this setup');
    expect(readStoredData().profile?.sport).toBe('soccer');
  });

  it('is unchanged when the sheet is closed', async () => {
    await renderApp();
    await chooseTennis();
    await press('Close');
    expect(screen.getByText('Soccer · Build strength')).toBeOnTheScreen();
  });

  it('carries "No equipment today" to Preview', async () => {
    await renderApp({ profile: buildProfile({ gear: ['bodyweight', 'dumbbells'] }) });
    await chooseTennis();
    await press('No equipment today', 'switch');
    await press('Use this setup');
    await press('15 minutes');
    expect(screen.getByRole('switch', { name: 'No equipment today' })).toBeChecked();
  });
});

describe('a truncated session record', () => {
  it('leaves the totals of the readable sessions', async () => {
    await renderApp({ storage: createDamagedStorage(), log: buildTrainingLog(['2027-01-14']) });
    expect(screen.getByLabelText('200 total points')).toBeOnTheScreen();
  });

  it('is reported', async () => {
    await renderApp({ storage: createDamagedStorage() });
    expect(screen.getByText('1 saved item can’t be read')).toBeOnTheScreen();
  });

  it('is not overwritten by later writes', async () => {
    const { storage } = await renderApp({ storage: createDamagedStorage() });
    await press('15 minutes');
    await press('Start');
    expect(storage.getString('session:truncated')).toBe(TRUNCATED_RECORD);
  });
});
