import { renderApp } from '@test/renderApp';
import { renderSummary } from '@test/renderFinish';
import { advanceTime, press, pressAndroidBack } from '@test/userActions';
import { screen } from '@testing-library/react-native';

describe('Android’s back button', () => {
  it('returns to the previous onboarding step', async () => {
    await renderApp({ profile: undefined });
    await press('I understand', 'checkbox');
    await press('Continue');
    await pressAndroidBack();
    expect(screen.getByRole('checkbox', { name: 'I understand' })).toBeChecked();
  });

  it('closes a sheet', async () => {
    await renderApp();
    await press(/^Change today’s setup/);
    await advanceTime(100);
    await pressAndroidBack();
    await advanceTime(500);
    expect(screen.queryByText('Just for this workout')).not.toBeOnTheScreen();
  });

  it('asks for the effort on an unrated Finish', async () => {
    await renderSummary();
    await pressAndroidBack();
    expect(screen.getByText('Rate your effort.')).toBeOnTheScreen();
  });

  it('saves a rated Finish', async () => {
    const { readStoredData } = await renderSummary();
    await press('3 Solid', 'radio');
    await pressAndroidBack();
    expect(readStoredData().log.sessions).toHaveLength(1);
  });
});
