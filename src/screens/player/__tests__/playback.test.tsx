import { VideoView } from '@test/expoVideoFake';
import { advanceTime, press } from '@test/userActions';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { getExercise } from '@/data/catalog/exerciseCatalog';
import { getExerciseForm } from '@/domain/exercises/exerciseForms';
import { systemClock } from '@/platform/systemClock';
import {
  fastForward,
  queryMove,
  queryTimer,
  renderDeadlift,
  renderPlayer,
  startFromHome,
} from './renderPlayer';

afterEach(() => {
  jest.restoreAllMocks();
});

describe('timing', () => {
  it('runs a 45-minute workout to Finish with no tap, in exactly 45 minutes', async () => {
    const { readProgress } = await startFromHome('45 minutes');

    await fastForward(45 * 60_000 - 1);
    expect(queryTimer(1)).toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(readProgress()?.activeMs).toBe(45 * 60_000);
    expect(readProgress()?.slots.filter((slot) => slot.isCompleted)).toHaveLength(36);
  });

  it('does not accumulate the lateness of ticks that are each 50 ms late', async () => {
    const { schedule } = systemClock;
    jest
      .spyOn(systemClock, 'schedule')
      .mockImplementation((callback, delayMs) => schedule(callback, delayMs + 50));
    const { readProgress } = await startFromHome();

    await fastForward(600_000);
    await press('Pause');

    expect(readProgress()?.activeMs).toBe(600_000);
  });

  it('ignores a change of the device clock', async () => {
    await renderPlayer();

    jest.setSystemTime(new Date(2030, 0, 1));
    await advanceTime(5000);

    expect(queryTimer(40)).toBeOnTheScreen();
  });

  it('drains the ring between two ticks', async () => {
    await renderPlayer();

    await advanceTime(330, 33);

    const { fill } = screen.UNSAFE_getByType(CircularProgress).props;
    expect(fill).toBeCloseTo(100 * (1 - 330 / 45_000));
  });

  it('re-renders the countdown on a tick, and not the video or the controls', async () => {
    await renderPlayer();
    const getControlProps = (): unknown => screen.getByRole('button', { name: 'Skip' }).props;
    const controlProps = getControlProps();
    VideoView.mockClear();

    await advanceTime(12_000);

    expect(queryTimer(33)).toBeOnTheScreen();
    expect(VideoView).not.toHaveBeenCalled();
    expect(getControlProps()).toBe(controlProps);
  });
});

describe('steps', () => {
  it('opens with a 10-second countdown and the first exercise', async () => {
    await startFromHome();

    expect(screen.getByRole('heading', { name: 'Get ready' })).toBeOnTheScreen();
    expect(screen.getByText('First up')).toBeOnTheScreen();
    expect(queryTimer(10)).toBeOnTheScreen();
  });

  it('rests between two slots of a block, with the next animation', async () => {
    await renderPlayer();

    await fastForward(45_000);

    expect(screen.getByRole('heading', { name: 'Rest' })).toBeOnTheScreen();
    expect(screen.getAllByTestId('video')).toHaveLength(1);
  });

  it('takes a water break between two blocks', async () => {
    await renderPlayer(1);

    await fastForward(45_000);

    expect(screen.getByRole('heading', { name: 'Water break' })).toBeOnTheScreen();
  });

  it('shows every coaching cue within 20 seconds', async () => {
    const { cues } = getExerciseForm(getExercise('single-leg-hinge'), 'kettlebell');
    await renderDeadlift();

    for (const cue of cues) {
      expect(screen.getByText(cue)).toBeVisible();
      await advanceTime(5000);
    }
  });

  it('says "Switch sides" at half time', async () => {
    await renderDeadlift();

    await fastForward(22_500);

    expect(screen.getByLabelText('Switch sides')).toBeOnTheScreen();
  });

  it.each([
    ['First side 8 reps', 22_000],
    ['Second side 8 reps', 27_000],
  ])('shows "%s" after %i ms of a per-side exercise', async (label, elapsedMs) => {
    await renderDeadlift();

    await fastForward(elapsedMs);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('announces each step and side switch once', async () => {
    await renderDeadlift();
    const announce = jest.mocked(AccessibilityInfo).announceForAccessibility.mockClear();

    await advanceTime(62_000);

    expect(announce.mock.calls.flat()).toEqual([
      'Switch sides',
      expect.stringMatching(/^Rest, 15 seconds\. Next up: .+, \d+ (reps|sec)$/),
      expect.stringMatching(/^[^,]+, \d+ (reps|sec)$/),
    ]);
  });
});

describe('controls', () => {
  it('ends a rep slot early on Done', async () => {
    const { readProgress } = await renderDeadlift();

    await press('Done');

    expect(queryMove(4)).toBeOnTheScreen();
    expect(readProgress()?.slots[2]?.isCompleted).toBe(true);
  });

  it('restarts the slot on Back', async () => {
    await renderPlayer(1);
    await advanceTime(10_000);

    await press('Back');

    expect(queryMove(2)).toBeOnTheScreen();
    expect(queryTimer(45)).toBeOnTheScreen();
  });

  it('shows the stop rule while paused', async () => {
    await renderPlayer();

    await press('Pause');

    expect(screen.getByText(/Stop and tell an adult/)).toBeOnTheScreen();
  });

  it('pauses the animation with the timer', async () => {
    await renderPlayer();

    await press('Pause');

    expect(screen.getByTestId('video').props.player).toMatchObject({ isPlaying: false });
  });

  it('runs the next step in full and at normal speed after Skip and 11 pause toggles', async () => {
    const { readProgress } = await renderPlayer(3);
    await advanceTime(10_000);
    await press('Pause');

    await press('Skip');
    for (let toggleCount = 0; toggleCount < 11; toggleCount += 1) {
      await press(/^(Pause|Resume)$/);
    }

    expect(queryTimer(15)).toBeOnTheScreen();
    await advanceTime(5000);
    expect(queryTimer(10)).toBeOnTheScreen();
    expect(readProgress()?.slots[3]?.isCompleted).toBe(false);
  });

  it('drops the gear with one tap', async () => {
    const { readProgress } = await renderDeadlift();

    await press('No kettlebell?');

    expect(screen.getByRole('heading', { name: 'Airplane' })).toBeOnTheScreen();
    expect(readProgress()?.slots[2]?.gear).toBe('bodyweight');
  });

  it('restores dropped gear', async () => {
    await renderDeadlift();
    await press('No kettlebell?');

    await press('Use kettlebell');

    expect(screen.getByRole('heading', { name: 'Kettlebell One-Leg Deadlift' })).toBeOnTheScreen();
  });
});

describe('sound and haptics', () => {
  it('plays the start and rest cues of three slots in a row', async () => {
    const { services } = await startFromHome();

    await fastForward(240_000);

    const cues: unknown[] = services.audio.playCue.mock.calls.flat();
    const stepCues = cues.filter((cue) => cue === 'start' || cue === 'rest');
    expect(stepCues).toEqual(['start', 'rest', 'start', 'rest', 'start', 'rest']);
  });

  it('plays no cue once the sound is off', async () => {
    const { services } = await renderPlayer();

    await press('Sound cues', 'switch');
    await fastForward(105_000);

    expect(services.audio.playCue).not.toHaveBeenCalled();
  });

  it('stores the sound preference', async () => {
    const { readStoredData } = await renderPlayer();

    await press('Sound cues', 'switch');

    expect(readStoredData().preferences.isSoundEnabled).toBe(false);
  });

  it('lets the video mix with music', async () => {
    await renderPlayer();

    expect(screen.getByTestId('video').props.player).toMatchObject({
      audioMixingMode: 'mixWithOthers',
    });
  });

  it('marks the last 3 seconds and the set change with haptics, with the sound off', async () => {
    const { services } = await renderPlayer();
    await press('Sound cues', 'switch');
    services.haptics.playEffect.mockClear();

    await fastForward(45_000);

    expect(services.haptics.playEffect.mock.calls.flat()).toEqual([
      'light',
      'light',
      'light',
      'heavy',
    ]);
  });
});
