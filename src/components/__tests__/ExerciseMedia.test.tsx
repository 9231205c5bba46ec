import { openExerciseDetail } from '@test/openExerciseDetail';
import { renderApp } from '@test/renderApp';
import { press } from '@test/userActions';
import { fireEvent, screen } from '@testing-library/react-native';
import type { VideoPlayer } from 'expo-video';
import { getExerciseMedia } from '../getExerciseMedia';

/** Covered screens count too: a mounted video holds a decoder, visible or not. */
function listVideos() {
  return screen.queryAllByTestId('video', { includeHiddenElements: true });
}

function getPlayer() {
  return screen.getByTestId('video').props.player as VideoPlayer;
}

describe('on the detail screen', () => {
  let app: Awaited<ReturnType<typeof renderApp>>;

  beforeEach(async () => {
    app = await renderApp();
    await openExerciseDetail('Squat');
  });

  it('names the exercise for screen readers', () => {
    expect(screen.getByRole('img', { name: 'Animation of Squat' })).toBeOnTheScreen();
  });

  it('plays in a loop', () => {
    expect(getPlayer()).toMatchObject({ isPlaying: true, loop: true, playbackRate: 1 });
  });

  it('is muted', () => {
    expect(getPlayer().muted).toBe(true);
  });

  it('mixes with other audio', () => {
    expect(getPlayer().audioMixingMode).toBe('mixWithOthers');
  });

  it('lets the display sleep', () => {
    expect(getPlayer().keepScreenOnWhilePlaying).toBe(false);
  });

  it('shows a still before the first frame', () => {
    expect(screen.getByTestId('poster')).toBeOnTheScreen();
  });

  it('removes the still at the first frame', () => {
    fireEvent(screen.getByTestId('video'), 'firstFrameRender');

    expect(screen.queryByTestId('poster')).toBeNull();
  });

  it('plays the clip of the chosen variant', async () => {
    await press('Bands', 'radio');

    expect(getPlayer()).toMatchObject({
      source: getExerciseMedia('squat-bands').clip,
      isPlaying: true,
    });
  });

  it('shows a still again while the next clip loads', async () => {
    fireEvent(screen.getByTestId('video'), 'firstFrameRender');

    await press('Bands', 'radio');

    expect(screen.getByTestId('poster')).toBeOnTheScreen();
  });

  it('plays again on return to the foreground', () => {
    app.setForeground(false);
    // expo-video pauses the player natively in the background.
    getPlayer().pause();

    app.setForeground(true);

    expect(getPlayer()).toMatchObject({ isPlaying: true });
  });

  it('plays at half speed in slow motion', async () => {
    await press('Slow motion', 'switch');

    expect(getPlayer().playbackRate).toBe(0.5);
  });

  it('returns to full speed when slow motion is switched off', async () => {
    await press('Slow motion', 'switch');
    await press('Slow motion', 'switch');

    expect(getPlayer().playbackRate).toBe(1);
  });

  it('keeps slow motion for the next variant', async () => {
    await press('Slow motion', 'switch');

    await press('Bands', 'radio');

    expect(getPlayer().playbackRate).toBe(0.5);
  });

  it('mounts one video, also after a change of variant', async () => {
    await press('Bands', 'radio');

    expect(listVideos()).toHaveLength(1);
  });
});

describe('in a list', () => {
  it('mounts no video', async () => {
    await renderApp();

    await press('Library', 'tab');

    expect(listVideos()).toHaveLength(0);
  });
});
