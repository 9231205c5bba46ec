import { buildWorkout } from '@test/buildActiveWorkout';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { createActiveWorkout } from '@/domain/player/activeWorkout';
import { createPlayerState, type PlayerState, type PlayerStep } from '@/domain/player/playerState';
import { reducePlayer, type PlayerAction } from '@/domain/player/reducePlayer';

export function startPlayer(workout = buildWorkout()) {
  const activeWorkout = createActiveWorkout(workout, 'session', new Date(2027, 0, 14));
  return createPlayerState({ activeWorkout, exercises: EXERCISES, isPaused: false, nowMs: 0 });
}

export function dispatch(state: PlayerState, action: PlayerAction, delayMs = 0) {
  return reducePlayer(state, { ...action, nowMs: state.measuredAtMs + delayMs });
}

export function advanceBy(state: PlayerState, delayMs: number) {
  return dispatch(state, { type: 'tick' }, delayMs);
}

/** Plays a new workout up to the start of the first step that satisfies `predicate`. */
export function playUntil(predicate: (step: PlayerStep) => boolean, state = startPlayer()) {
  const stepIndex = state.steps.findIndex(predicate);
  expect(stepIndex).toBeGreaterThanOrEqual(0);
  const startMs = state.steps.slice(0, stepIndex).reduce((sum, step) => sum + step.durationMs, 0);
  return advanceBy(state, startMs);
}

export function playUntilSlot(slotIndex: number) {
  return playUntil((step) => step.kind === 'work' && step.slotIndex === slotIndex);
}
