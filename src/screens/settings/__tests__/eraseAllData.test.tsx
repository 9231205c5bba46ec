import { buildActiveWorkout } from '@test/buildActiveWorkout';
import { buildTrainingLog } from '@test/buildSession';
import { DEFAULT_NOW, renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function openEraseDialog() {
  const app = await renderApp({
    log: buildTrainingLog(['2027-01-11']),
    activeWorkout: buildActiveWorkout({
      startedAt: DEFAULT_NOW,
      completedItems: 3,
      hasEnded: false,
    }),
  });
  await press('Settings', 'tab');
  await press('Erase all data');
  return app;
}

async function confirmTwice() {
  await press('Continue');
  await press('Erase everything');
}

afterEach(() => jest.restoreAllMocks());

it('states what will be removed', async () => {
  await openEraseDialog();

  expect(
    screen.getByText('This removes your profile, 1 workout, 1 badge and 200 points.'),
  ).toBeOnTheScreen();
});

it('empties storage', async () => {
  const { storage } = await openEraseDialog();

  await confirmTwice();

  expect(storage.getKeys()).toEqual([]);
});

it('deletes the captured images', async () => {
  const { services } = await openEraseDialog();
  services.sharing.deleteCapturedImages.mockClear();

  await confirmTwice();

  expect(services.sharing.deleteCapturedImages).toHaveBeenCalledTimes(1);
});

it('unmounts every visited tab without an error and shows Onboarding', async () => {
  await renderApp({ log: buildTrainingLog(['2027-01-11']) });
  for (const tabName of ['History', 'Badges', 'Library', 'Settings']) {
    await press(tabName, 'tab');
  }
  const consoleError = jest.spyOn(console, 'error');

  await press('Erase all data');
  await confirmTwice();

  expect(consoleError).not.toHaveBeenCalled();
  expect(screen.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
});

it('shows Onboarding after a restart', async () => {
  const { restart } = await openEraseDialog();
  await confirmTwice();

  await restart();

  expect(screen.getByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
});

it('erases nothing when the first confirmation is declined', async () => {
  const { readStoredData } = await openEraseDialog();

  await press('Keep my data');

  expect(readStoredData().log.sessions).toHaveLength(1);
});

it('cancels on a double tap of Continue', async () => {
  const { readStoredData } = await openEraseDialog();
  const lowerButton = screen.getByRole('button', { name: 'Continue' });

  fireEvent.press(lowerButton);
  fireEvent.press(lowerButton);

  expect(screen.queryByText('Really erase?')).toBeNull();
  expect(readStoredData().log.sessions).toHaveLength(1);
});

it('starts at the first confirmation again after a cancellation', async () => {
  await openEraseDialog();
  await press('Continue');
  await press('Cancel');

  await press('Erase all data');

  expect(screen.getByRole('heading', { name: 'Erase all data?' })).toBeOnTheScreen();
});

it('stays on Settings and reports it when storage cannot be cleared', async () => {
  const { storage } = await openEraseDialog();
  storage.failWrites(2);

  await confirmTwice();

  expect(screen.getByText('Couldn’t erase')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
