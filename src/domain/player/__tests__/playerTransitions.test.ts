import { getCurrentStep, type PlayerState } from '@/domain/player/playerState';
import { selectCue, shouldSaveProgress } from '@/domain/player/playerTransitions';
import type { PlayerAction } from '@/domain/player/reducePlayer';
import { getNextTickDelayMs } from '@/domain/player/stepTiming';
import { advanceBy, dispatch, playUntil, playUntilSlot, startPlayer } from './playerFixtures';

/** Ticks through the current step, and returns its cues with their times in seconds. */
function listStepCues(initialState: PlayerState) {
  const cues = [];
  const endMs = initialState.measuredAtMs + getCurrentStep(initialState).durationMs;
  for (let state = initialState; state.measuredAtMs < endMs;) {
    const next = advanceBy(state, getNextTickDelayMs(state));
    cues.push([(next.measuredAtMs - initialState.measuredAtMs) / 1000, selectCue(state, next)]);
    state = next;
  }
  return cues.filter(([, cue]) => cue !== undefined);
}

describe('selectCue', () => {
  it('counts the last 3 seconds, then starts the slot', () => {
    expect(listStepCues(startPlayer())).toEqual([
      [7, 'countdown'],
      [8, 'countdown'],
      [9, 'countdown'],
      [10, 'start'],
    ]);
  });

  it('marks the end of a slot with the rest cue', () => {
    expect(listStepCues(playUntilSlot(0)).at(-1)).toEqual([45, 'rest']);
  });

  it('marks the end of the last slot with the finish cue', () => {
    expect(listStepCues(playUntilSlot(11)).at(-1)).toEqual([45, 'finish']);
  });

  it('switches sides once, at half time', () => {
    const cues = listStepCues(playUntil((step) => step.hasSideSwitch));

    expect(cues.filter(([, cue]) => cue === 'switch-sides')).toEqual([[22.5, 'switch-sides']]);
  });

  it('is silent for a step that is skipped while paused', () => {
    const pausedState = dispatch(startPlayer(), { type: 'pause' });

    expect(selectCue(pausedState, dispatch(pausedState, { type: 'skip' }))).toBeUndefined();
  });
});

describe('shouldSaveProgress', () => {
  it.each<PlayerAction>([
    { type: 'skip' },
    { type: 'back' },
    { type: 'pause' },
    { type: 'background' },
    { type: 'end' },
    { type: 'set-gear', gear: 'bodyweight' },
    { type: 'set-mirror', status: 'on' },
  ])('is true after $type', (action) => {
    const state = playUntilSlot(0);

    expect(shouldSaveProgress(state, dispatch(state, action))).toBe(true);
  });

  it('is false for a tick within a step', () => {
    const state = playUntilSlot(0);

    expect(shouldSaveProgress(state, advanceBy(state, 1000))).toBe(false);
  });
});
