import { buildProfile } from '@test/buildProfile';
import { renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await press('Settings', 'tab');
  return app;
}

function typeNickname(nickname: string) {
  fireEvent.changeText(screen.getByLabelText('Nickname (optional)'), nickname);
}

it('shows the privacy statement', async () => {
  await openSettings();

  expect(screen.getByText(/No account, no ads, no tracking/)).toBeOnTheScreen();
});

it('shows the app version', async () => {
  await openSettings();

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

it('names a profile without a nickname', async () => {
  await openSettings({ profile: buildProfile({ nickname: undefined }) });

  expect(screen.getByText('Athlete')).toBeOnTheScreen();
});

it('keeps sound cues off after a restart', async () => {
  const { restart } = await openSettings();
  await press('Sound cues', 'switch');

  await restart();
  await press('Settings', 'tab');

  expect(screen.getByRole('switch', { name: 'Sound cues' })).not.toBeChecked();
});

it('reopens the safety notice with its acceptance date', async () => {
  const safetyAcceptedAt = new Date(2026, 10, 24, 12).toISOString();
  await openSettings({ profile: buildProfile({ safetyAcceptedAt }) });

  await press(/^Safety notice/);

  expect(screen.getByText('Ask a doctor first')).toBeOnTheScreen();
  expect(screen.getByText('Accepted November 24, 2026')).toBeOnTheScreen();
});

describe('editing', () => {
  it('stores the edited profile', async () => {
    const { readStoredData } = await openSettings();

    await press('Edit profile');
    typeNickname(' Alex ');
    await press('14–17', 'radio');
    await press('Tennis', 'radio');
    await press('Have fun', 'radio');
    await press('Save');

    expect(readStoredData().profile).toEqual(
      buildProfile({ nickname: 'Alex', ageBand: '14-17', sport: 'tennis', goal: 'fun' }),
    );
  });

  it('removes a cleared nickname', async () => {
    const { readStoredData } = await openSettings();

    await press('Edit profile');
    typeNickname('');
    await press('Save');

    expect(readStoredData().profile).toEqual(buildProfile({ nickname: undefined }));
  });

  it('shows the saved gear on Settings', async () => {
    await openSettings();

    await press(/^My gear/);
    await press('Bands', 'checkbox');
    await press('Save');

    expect(screen.getByRole('button', { name: 'My gear, Bodyweight, Bands' })).toBeOnTheScreen();
  });

  it('reports an edit that could not be written', async () => {
    const { storage } = await openSettings();
    await press('Edit profile');
    typeNickname('Alex');
    storage.failWrites(2);

    await press('Save');

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  });
});

describe('leaving an editor', () => {
  async function leaveWithChangedNickname() {
    const app = await openSettings();
    await press('Edit profile');
    typeNickname('Alex');
    await press('Back');
    return app;
  }

  it('asks nothing when the changes were undone', async () => {
    await openSettings();
    await press(/^My gear/);
    await press('Bands', 'checkbox');
    await press('Bands', 'checkbox');

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('asks about unsaved gear', async () => {
    await openSettings();
    await press(/^My gear/);
    await press('Bands', 'checkbox');

    await press('Back');

    expect(screen.getByRole('heading', { name: 'Save changes?' })).toBeOnTheScreen();
  });

  it('keeps the draft on "Keep editing"', async () => {
    await leaveWithChangedNickname();

    await press('Keep editing');

    expect(screen.getByLabelText('Nickname (optional)')).toHaveDisplayValue('Alex');
  });

  it('returns to Settings with the change on "Save changes"', async () => {
    await leaveWithChangedNickname();

    await press('Save changes');

    expect(screen.getByText('Alex')).toBeOnTheScreen();
  });

  it('returns to Settings without the change on "Discard changes"', async () => {
    await leaveWithChangedNickname();

    await press('Discard changes');

    expect(screen.getByText('Sam')).toBeOnTheScreen();
  });
});
