import { buildActiveWorkout } from '@test/buildActiveWorkout';
import { buildSession, listDates } from '@test/buildSession';
import { DEFAULT_NOW, renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { screen } from '@testing-library/react-native';
import { EMPTY_TRAINING_LOG } from '@/domain/sessions/trainingLog';
import { listRowLabels, longPressSession, openHistory } from './historyActions';

/** One 15-minute, 150-point session on each of the 3,650 days before today. */
function buildLargeLog() {
  const { slots } = buildSession();
  const sessions = listDates('2017-01-16', 3650).map((localDate) =>
    buildSession({ localDate, slots }),
  );
  return { ...EMPTY_TRAINING_LOG, sessions };
}

describe('with 3,650 sessions', () => {
  it('renders only the newest weeks', async () => {
    await openHistory({ log: buildLargeLog() });

    expect(listRowLabels()).toHaveLength(3 + 7);
  });

  it('totals every session', async () => {
    await openHistory({ log: buildLargeLog() });

    expect(screen.getByLabelText('3,650 workouts')).toBeOnTheScreen();
    expect(screen.getByLabelText('54,750 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('547,500 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('3,650 best streak')).toBeOnTheScreen();
  });

  it('adds a finished workout to the totals', async () => {
    const activeWorkout = buildActiveWorkout({ startedAt: DEFAULT_NOW });
    await renderApp({ log: buildLargeLog(), activeWorkout });

    await press('Continue');
    await press('Nice!');
    await press('3 Solid', 'radio');
    await press('Done');
    await press('History', 'tab');

    expect(screen.getByLabelText('3,651 workouts')).toBeOnTheScreen();
    expect(screen.getByLabelText('54,765 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('3,651 best streak')).toBeOnTheScreen();
  });

  it('subtracts a deleted session from the totals', async () => {
    await openHistory({ log: buildLargeLog() });

    await longPressSession('session-2027-01-12');
    await press('Delete');

    expect(screen.getByLabelText('3,649 workouts')).toBeOnTheScreen();
    expect(screen.getByLabelText('547,350 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('3,648 best streak')).toBeOnTheScreen();
  });
});
