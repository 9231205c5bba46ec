import { buildTrainingLog } from '@test/buildSession';
import { press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { listRowLabels, longPressSession, openHistory } from './historyActions';

/** A 2-day streak with its badge, "Double Up". The first day earns 150 points and a 50 reward. */
function buildTwoSessionLog() {
  return buildTrainingLog(['2027-01-13', '2027-01-14']);
}

it('acceptance check 10: deleting a session updates the list, totals and streak, and keeps the badges', async () => {
  await openHistory({ log: buildTwoSessionLog() });

  await longPressSession('session-2');
  await press('Delete');

  expect(listRowLabels()).toEqual(['Soccer · 15 min, Wed, Jan 13 · +150 pts, Solid']);
  expect(screen.getByLabelText('1 workout')).toBeOnTheScreen();
  expect(screen.getByLabelText('15 minutes')).toBeOnTheScreen();
  expect(screen.getByLabelText('200 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 best streak')).toBeOnTheScreen();
  await press('Home', 'tab');
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  await press('Badges', 'tab');
  expect(screen.getByRole('button', { name: /Double Up.*earned/i })).toBeOnTheScreen();
});

it('names the session in the confirmation', async () => {
  await openHistory({ log: buildTwoSessionLog() });

  await longPressSession('session-1');

  expect(screen.getByText(/Soccer · 15 min on Wed, Jan 13/)).toBeOnTheScreen();
});

it('keeps the session when the confirmation is declined', async () => {
  await openHistory({ log: buildTwoSessionLog() });

  await longPressSession('session-1');
  await press('Keep it');

  expect(listRowLabels()).toHaveLength(2);
});

it('does not open the detail when a long press is released', async () => {
  await openHistory({ log: buildTwoSessionLog() });
  const row = screen.getByRole('button', { name: /Wed, Jan 13/ });

  await longPressSession('session-1');
  fireEvent.press(row);

  expect(screen.queryByText('What you did')).toBeNull();
});

it('opens the detail on a tap after the confirmation is declined', async () => {
  await openHistory({ log: buildTwoSessionLog() });
  await longPressSession('session-1');
  await press('Keep it');

  await press(/Wed, Jan 13/);

  expect(screen.getByText('What you did')).toBeOnTheScreen();
});

it('offers deletion as a screen reader action', async () => {
  await openHistory({ log: buildTwoSessionLog() });
  const row = screen.getByRole('button', { name: /Wed, Jan 13/ });

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'rowAction' } });

  expect(row).toHaveProp('accessibilityActions', [{ name: 'rowAction', label: 'Delete workout' }]);
  expect(screen.getByRole('heading', { name: 'Delete workout?' })).toBeOnTheScreen();
});

it('does not restore a deleted session after a restart', async () => {
  const { restart } = await openHistory({ log: buildTwoSessionLog() });
  await longPressSession('session-1');
  await press('Delete');

  await restart();
  await press('History', 'tab');

  expect(listRowLabels()).toEqual([expect.stringContaining('Thu, Jan 14')]);
});

it('shows the empty state after the only session is deleted', async () => {
  await openHistory({ log: buildTrainingLog(['2027-01-13']) });

  await longPressSession('session-1');
  await press('Delete');

  expect(screen.getByText('No workouts yet — pick a duration on Home.')).toBeOnTheScreen();
});

it('reports a deletion that could not be written', async () => {
  const { storage } = await openHistory({ log: buildTwoSessionLog() });
  storage.failWrites(2);

  await longPressSession('session-1');
  await press('Delete');

  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
});
