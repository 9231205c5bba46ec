import { advanceTime, press } from '@test/userActions';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { CameraPreviewProps } from '@/services/services';
import { fastForward, queryTimer, renderDeadlift, renderPlayer } from './renderPlayer';

const DENIAL_MESSAGE = 'Camera off — enable in system settings';

function queryPreview() {
  return screen.queryByRole('img', { name: 'Live view from the front camera' });
}

async function renderDeniedMirror() {
  const app = await renderPlayer();
  app.services.camera.requestPermission.mockResolvedValueOnce(false);
  await press('Mirror');
  return app;
}

describe('with the permission granted', () => {
  it('does not ask before the first use', async () => {
    const { services } = await renderPlayer();

    expect(services.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('shows the camera beside the animation', async () => {
    await renderPlayer();

    await press('Mirror');

    expect(queryPreview()).toBeOnTheScreen();
    expect(screen.getByTestId('video')).toBeOnTheScreen();
  });

  it('records the use, also after the mirror is turned off', async () => {
    const { readProgress } = await renderPlayer();

    await press('Mirror');
    await press('Mirror');

    expect(readProgress()?.mirrorUsed).toBe(true);
  });

  it('releases the camera when the mirror is turned off', async () => {
    await renderPlayer();
    await press('Mirror');

    await press('Mirror');

    expect(queryPreview()).toBeNull();
  });

  it('releases the camera in the background, and reopens it on return', async () => {
    const { setForeground } = await renderPlayer();
    await press('Mirror');

    setForeground(false);
    expect(queryPreview()).toBeNull();
    setForeground(true);

    expect(queryPreview()).toBeOnTheScreen();
  });

  it('keeps one camera view mounted from work into rest', async () => {
    await renderPlayer();
    await press('Mirror');
    const preview = queryPreview();

    await press('Skip');

    expect(queryPreview() === preview).toBe(true);
  });

  it('asks once for a double tap', async () => {
    const { services } = await renderPlayer();
    services.camera.requestPermission.mockReturnValue(new Promise(() => undefined));

    await press('Mirror');
    await press('Mirror');

    expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows a message when the camera fails to start', async () => {
    const { services } = await renderPlayer();
    await press('Mirror');
    const { onError } = screen.UNSAFE_getByType(services.camera.Preview)
      .props as CameraPreviewProps;

    act(onError);

    expect(screen.getByText(/The camera didn’t start/)).toBeOnTheScreen();
    expect(queryPreview()).toBeNull();
  });
});

describe('with the permission denied', () => {
  it('acceptance check 5: shows the denial message while the timer keeps running', async () => {
    await renderDeniedMirror();

    await advanceTime(5000);

    expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
    expect(queryTimer(40)).toBeOnTheScreen();
  });

  it('acceptance check 5: keeps running when the dialog reports the background', async () => {
    const { services, setForeground } = await renderPlayer();
    services.camera.requestPermission.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 3000, false)),
    );

    await press('Mirror');
    setForeground(false);
    await advanceTime(2000);
    setForeground(true);
    await advanceTime(3000);

    expect(screen.getByText(DENIAL_MESSAGE)).toBeOnTheScreen();
    expect(queryTimer(40)).toBeOnTheScreen();
  });

  it('opens the system settings from the message', async () => {
    const { services } = await renderDeniedMirror();

    await press('Settings');

    expect(services.camera.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the preview without a restart once the permission is granted', async () => {
    await renderDeniedMirror();

    await press('Mirror');

    expect(queryPreview()).toBeOnTheScreen();
    expect(screen.queryByText(DENIAL_MESSAGE)).toBeNull();
  });

  it('does not record a use', async () => {
    const { readProgress } = await renderDeniedMirror();

    await press('Pause');

    expect(readProgress()?.mirrorUsed).toBe(false);
  });

  it('removes the message after 20 seconds', async () => {
    await renderDeniedMirror();

    await fastForward(20_000);

    expect(screen.queryByText(DENIAL_MESSAGE)).toBeNull();
  });
});

describe('at font scale 2 on a 320 × 568 screen, with the longest name', () => {
  const defaultWindow = Dimensions.get('window');

  beforeEach(async () => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
    await renderDeadlift();
    await press('Mirror');
  });

  afterEach(() => {
    screen.unmount();
    Dimensions.set({ window: defaultWindow });
  });

  it('fits the name to its column without truncation', () => {
    const name = screen.getByRole('heading', { name: 'Kettlebell One-Leg Deadlift' });

    expect(name).toHaveStyle({ fontSize: 24 });
    expect(name).toHaveProp('allowFontScaling', false);
    expect(name).not.toHaveProp('numberOfLines');
  });

  it('keeps the digits at the size of their ring', async () => {
    await press('Skip');

    expect(screen.getByText('15')).toHaveProp('allowFontScaling', false);
  });

  it.each(['Pause', 'Skip', 'Back'])('keeps %s at a size of 56', (name) => {
    expect(screen.getByRole('button', { name })).toHaveStyle({ width: 56, height: 56 });
  });
});
