import { rateAndFinish } from '@test/renderFinish';
import { advanceTime, press, pressAndroidBack } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import {
  fastForward,
  queryMove,
  queryTimer,
  renderPausedPlayer,
  renderPlayer,
  startFromHome,
} from './renderPlayer';

function queryEndDialog() {
  return screen.queryByRole('heading', { name: 'End workout?' });
}

function getPlayerStackItem() {
  const [, playerItem] = screen.UNSAFE_getAllByType(ScreenStackItem);
  if (!playerItem) {
    throw new Error('The native stack has no screen above the tabs');
  }
  return playerItem;
}

/** Sends what react-native-screens sends after it has cancelled the iOS back gesture. */
function swipeBack() {
  fireEvent(getPlayerStackItem(), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  return Promise.resolve();
}

describe('5 minutes in the background, with 20 s left in slot 3', () => {
  async function interruptThirdSlot() {
    const app = await renderPlayer(2);
    await fastForward(25_000);
    app.services.audio.playCue.mockClear();
    app.setForeground(false);
    await fastForward(300_000);
    app.setForeground(true);
    await advanceTime(2000);
    return app;
  }

  it('returns paused at the same position', async () => {
    await interruptThirdSlot();

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(queryMove(3)).toBeOnTheScreen();
    expect(queryTimer(20)).toBeOnTheScreen();
  });

  it('completes no slot', async () => {
    const { readProgress } = await interruptThirdSlot();

    expect(readProgress()?.slots.filter((slot) => slot.isCompleted)).toHaveLength(2);
  });

  it('plays no queued cue', async () => {
    const { services } = await interruptThirdSlot();

    expect(services.audio.playCue).not.toHaveBeenCalled();
  });
});

describe('the wake lock', () => {
  it('is held through work, rest and work', async () => {
    const { services, releaseWakeLock } = await renderPlayer();

    await fastForward(100_000);

    expect(services.wakeLock.acquire).toHaveBeenCalledTimes(1);
    expect(releaseWakeLock).not.toHaveBeenCalled();
  });

  it('is released when Player closes', async () => {
    const { releaseWakeLock } = await renderPlayer(1);

    await press('End workout');
    await press('End and save');

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

describe('after the process is killed', () => {
  it('resumes at slot 7, paused', async () => {
    const { restart } = await renderPlayer(5);
    await fastForward(65_000);

    await restart();
    await press('Resume');

    expect(queryMove(7)).toBeOnTheScreen();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('resumes at the second at which it was paused', async () => {
    const { restart } = await renderPlayer(6);
    await advanceTime(12_000);
    await press('Pause');

    await restart();
    await press('Resume');

    expect(queryTimer(33)).toBeOnTheScreen();
  });

  it('saves exactly one session for a resumed workout', async () => {
    const { restart, readStoredData } = await renderPlayer(6);
    await restart();
    await press('Resume');
    await press('Resume');

    await fastForward(10 * 60_000);
    await press('Continue');
    await press('Nice!');
    await rateAndFinish();

    expect(readStoredData().log.sessions).toMatchObject([{ completedItems: 12 }]);
  });

  it('reopens Finish when only the rating was missing, and saves one session', async () => {
    const { restart, readStoredData } = await renderPlayer(11);
    await fastForward(45_000);

    await restart();
    await press('Continue');
    await press('Nice!');
    await rateAndFinish();

    expect(readStoredData().log.sessions).toMatchObject([{ completedItems: 12 }]);
  });
});

describe('Android back or the iOS back gesture after 6 of 12 slots', () => {
  const goBack = Platform.select({ android: pressAndroidBack, default: swipeBack });

  it('pauses and asks "End workout?"', async () => {
    await renderPlayer(6);

    await goBack();
    await advanceTime(5000);

    expect(queryEndDialog()).toBeOnTheScreen();
    expect(screen.getByLabelText(/45 seconds left/, { hidden: true })).toBeOnTheScreen();
  });

  it('continues the same slot on Keep going', async () => {
    await renderPlayer(6);
    await goBack();

    await press('Keep going');
    await advanceTime(5000);

    expect(queryMove(7)).toBeOnTheScreen();
    expect(queryTimer(40)).toBeOnTheScreen();
  });

  it('asks again, and saves one partial session that counts for the streak', async () => {
    const { readStoredData } = await renderPlayer(6);
    await goBack();
    await press('Keep going');

    await goBack();
    await press('End and save');
    await press('Nice!');
    await rateAndFinish();

    expect(readStoredData().log.sessions).toMatchObject([
      { status: 'partial', completedItems: 6, basePoints: 75, streakDays: 1 },
    ]);
  });
});

describe('"End workout?"', () => {
  it('is reachable by the iOS edge swipe, which cannot dismiss Player', async () => {
    await renderPlayer();

    expect(getPlayerStackItem().props).toMatchObject({
      preventNativeDismiss: true,
      fullScreenSwipeEnabled: false,
    });
  });

  it('offers no Discard once a slot is completed', async () => {
    await renderPausedPlayer(1);

    await press('End workout');

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  it('returns to Home on Discard, and stores nothing', async () => {
    const { readStoredData } = await startFromHome();
    await press('End workout');

    await press('Discard');

    expect(screen.getByRole('button', { name: '15 minutes' })).toBeOnTheScreen();
    expect(readStoredData().activeWorkout).toBeUndefined();
    expect(readStoredData().log.sessions).toEqual([]);
  });
});
