import { buildActiveWorkout } from '@test/buildActiveWorkout';
import { DEFAULT_NOW, renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { screen } from '@testing-library/react-native';

function launchInterrupted(completedItems: number, startedAt = DEFAULT_NOW) {
  return renderApp({
    activeWorkout: buildActiveWorkout({ startedAt, completedItems, hasEnded: false }),
  });
}

describe('an interrupted workout', () => {
  it('shows how far it got', async () => {
    await launchInterrupted(7);
    expect(screen.getByText('Soccer · 15 min · 7 of 12 done')).toBeOnTheScreen();
  });

  it('goes through Finish on "End and save"', async () => {
    await launchInterrupted(3);
    await press('End and save');
    expect(screen.getByText('Partial workout · 3 of 12 moves')).toBeOnTheScreen();
  });

  it('is saved on the date on which it started', async () => {
    const { readStoredData } = await launchInterrupted(3, new Date(2027, 0, 12, 23, 58));
    await press('End and save');
    await press('3 Solid', 'radio');
    await press('Done');
    expect(readStoredData().log.sessions).toMatchObject([{ localDate: '2027-01-12' }]);
  });

  it('must be saved before a new one starts', async () => {
    await launchInterrupted(3);
    await press('20 minutes');
    expect(screen.getByText('Save this one first')).toBeOnTheScreen();
  });

  it('can be discarded when no move was completed', async () => {
    const { readStoredData } = await launchInterrupted(0);
    await press('Discard');
    expect(readStoredData().activeWorkout).toBeUndefined();
  });

  it('is replaced by a new one when no move was completed', async () => {
    const { readStoredData } = await launchInterrupted(0);
    await press('20 minutes');
    await press('Start');
    expect(readStoredData().activeWorkout?.workout.durationMin).toBe(20);
  });
});
