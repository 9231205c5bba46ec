import { renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { screen } from '@testing-library/react-native';

async function relaunchWithBrokenStorage() {
  const { storage, restart } = await renderApp();
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const getKeys = jest.spyOn(storage, 'getKeys').mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await restart();
  return getKeys;
}

describe('when storage cannot be opened', () => {
  it('the app shows a message instead of Onboarding', async () => {
    await relaunchWithBrokenStorage();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('"Try again" opens the stored data', async () => {
    const getKeys = await relaunchWithBrokenStorage();
    getKeys.mockRestore();
    await press('Try again');
    expect(screen.getByText('Welcome, Sam')).toBeOnTheScreen();
  });
});
