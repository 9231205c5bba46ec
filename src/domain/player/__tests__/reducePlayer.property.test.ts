import { buildActiveWorkout } from '@test/buildActiveWorkout';
import fc from 'fast-check';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import {
  createPlayerState,
  getCurrentStep,
  isRepStep,
  isRunning,
  type PlayerState,
} from '@/domain/player/playerState';
import { shouldSaveProgress } from '@/domain/player/playerTransitions';
import { getRemainingMs } from '@/domain/player/stepTiming';
import { countCompletedSlots } from '@/domain/sessions/countCompletedSlots';
import { dispatch, startPlayer } from './playerFixtures';

const PARAMETERS = { seed: 5, numRuns: 200 };
const ACTIVE_WORKOUT = buildActiveWorkout({ startedAt: new Date(2027, 0, 14) });
const EVENT_TYPES = [
  'pause',
  'resume',
  'resume',
  'skip',
  'back',
  'done',
  'background',
  'foreground',
  'restart',
] as const;

type RandomEvent = { type: (typeof EVENT_TYPES)[number]; delayMs: number };

const eventsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(...EVENT_TYPES),
    delayMs: fc.oneof(fc.nat(4000), fc.nat(70_000)),
  }),
  { minLength: 20, maxLength: 120, size: 'max' },
);

/**
 * Runs `events` as the app does, and returns every state. Each comes with the slots that had by
 * then run out or received Done, which are tracked without reading `isCompleted`.
 */
function simulate(events: RandomEvent[]) {
  const finishedSlotIndexes = new Set<number>();
  const snapshots: { state: PlayerState; finishedSlotIndexes: number[] }[] = [];
  let state = startPlayer();
  let savedProgress = state.progress;

  function commit(next: PlayerState) {
    savedProgress = shouldSaveProgress(state, next) ? next.progress : savedProgress;
    state = next;
    snapshots.push({ state, finishedSlotIndexes: [...finishedSlotIndexes] });
  }

  function advanceWithinStep(maxDelayMs: number) {
    const step = getCurrentStep(state);
    const remainingMs = getRemainingMs(state);
    const delayMs = isRunning(state) ? Math.min(maxDelayMs, remainingMs) : maxDelayMs;
    const next = dispatch(state, { type: 'tick' }, delayMs);
    const playedMs = next.progress.activeMs - state.progress.activeMs;
    if (isRunning(state) && step.kind === 'work' && playedMs === remainingMs) {
      finishedSlotIndexes.add(step.slotIndex);
    }
    commit(next);
    return delayMs;
  }

  for (const { type, delayMs } of events) {
    for (let unusedMs = delayMs; unusedMs > 0;) {
      unusedMs -= advanceWithinStep(unusedMs);
    }
    if (type === 'done' && !state.progress.hasEnded && isRepStep(getCurrentStep(state))) {
      finishedSlotIndexes.add(getCurrentStep(state).slotIndex);
    }
    if (type === 'restart') {
      const activeWorkout = { ...ACTIVE_WORKOUT, progress: savedProgress };
      commit(createPlayerState({ activeWorkout, exercises: EXERCISES, isPaused: true, nowMs: 0 }));
    } else {
      commit(dispatch(state, { type }));
    }
  }
  return snapshots;
}

describe('under random pause, skip, back, done, background and restart events', () => {
  it('counts each finished slot exactly once', () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) =>
        simulate(events).every(
          ({ state, finishedSlotIndexes }) =>
            countCompletedSlots(state.progress.slots) === finishedSlotIndexes.length,
        ),
      ),
      PARAMETERS,
    );
  });

  it('never counts a slot that was only skipped', () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) =>
        simulate(events).every(({ state, finishedSlotIndexes }) =>
          state.progress.slots.every(
            (slot, index) => !slot.isCompleted || finishedSlotIndexes.includes(index),
          ),
        ),
      ),
      PARAMETERS,
    );
  });

  it('keeps the elapsed time within the step, so the remaining time is never negative', () => {
    fc.assert(
      fc.property(eventsArbitrary, (events) =>
        simulate(events).every(
          ({ state }) =>
            state.progress.stepElapsedMs >= 0 &&
            state.progress.stepElapsedMs <= getCurrentStep(state).durationMs,
        ),
      ),
      PARAMETERS,
    );
  });
});
