import type { Gear } from '@/domain/exercises/exercise';
import type { PlayerProgress } from './activeWorkout';
import {
  getCurrentStep,
  isRepStep,
  isRunning,
  type MirrorStatus,
  type PlayerState,
} from './playerState';
import { getRemainingMs } from './stepTiming';

const BACK_TO_PREVIOUS_WINDOW_MS = 3000;
/** Android sends no further event when the athlete leaves the app from the permission dialog. */
const PERMISSION_DIALOG_TIMEOUT_MS = 60_000;

export type PlayerAction =
  | { type: 'tick' | 'pause' | 'resume' | 'skip' | 'back' | 'done' | 'end' }
  | { type: 'background' | 'foreground' }
  | { type: 'set-gear'; gear: Gear }
  | { type: 'set-mirror'; status: MirrorStatus };

/** `nowMs` is monotonic time. */
export type PlayerEvent = PlayerAction & { nowMs: number };

function updateProgress(state: PlayerState, changes: Partial<PlayerProgress>): PlayerState {
  return { ...state, progress: { ...state.progress, ...changes } };
}

/** A `stepIndex` past the last step ends the workout. */
function startStep(state: PlayerState, stepIndex: number): PlayerState {
  if (stepIndex >= state.steps.length) {
    return updateProgress(state, { hasEnded: true });
  }
  const stepStartCount = state.stepStartCount + 1;
  return updateProgress({ ...state, stepStartCount }, { stepIndex, stepElapsedMs: 0 });
}

function startNextStep(state: PlayerState): PlayerState {
  return startStep(state, state.progress.stepIndex + 1);
}

function completeStep(state: PlayerState): PlayerState {
  const { kind, slotIndex } = getCurrentStep(state);
  if (kind !== 'work') {
    return startNextStep(state);
  }
  const slots = state.progress.slots.map((slot, index) =>
    index === slotIndex ? { ...slot, isCompleted: true } : slot,
  );
  return startNextStep(updateProgress(state, { slots }));
}

/** Time left over at the end of a step carries into the next, so late ticks do not accumulate. */
function addElapsedTime(state: PlayerState, elapsedMs: number): PlayerState {
  if (!isRunning(state)) {
    return state;
  }
  const remainingMs = getRemainingMs(state);
  const playedMs = Math.min(elapsedMs, remainingMs);
  const playedState = updateProgress(state, {
    stepElapsedMs: state.progress.stepElapsedMs + playedMs,
    activeMs: state.progress.activeMs + playedMs,
  });
  return elapsedMs < remainingMs
    ? playedState
    : addElapsedTime(completeStep(playedState), elapsedMs - playedMs);
}

function advanceClock(state: PlayerState, nowMs: number): PlayerState {
  const deadlineMs = (state.backgroundSinceMs ?? Infinity) + PERMISSION_DIALOG_TIMEOUT_MS;
  const elapsedMs = Math.max(0, Math.min(nowMs, deadlineMs) - state.measuredAtMs);
  return {
    ...addElapsedTime(state, elapsedMs),
    measuredAtMs: nowMs,
    isPaused: state.isPaused || nowMs >= deadlineMs,
  };
}

/** Between two slots, the target is the slot that has just ended. */
function getBackStepIndex(state: PlayerState): number {
  const { stepIndex, stepElapsedMs } = state.progress;
  const { kind, slotIndex } = getCurrentStep(state);
  const isRestart = kind === 'work' && stepElapsedMs >= BACK_TO_PREVIOUS_WINDOW_MS;
  if (isRestart || slotIndex === 0) {
    return stepIndex;
  }
  return state.steps.findIndex((step) => step.kind === 'work' && step.slotIndex === slotIndex - 1);
}

/** Applies to the current slot and to the later slots of the same exercise. */
function setGear(state: PlayerState, gear: Gear): PlayerState {
  const { slotIndex, slot: currentSlot } = getCurrentStep(state);
  const slots = state.progress.slots.map((slot, index) =>
    index >= slotIndex && slot.exerciseId === currentSlot.item.exerciseId
      ? { ...slot, gear }
      : slot,
  );
  return updateProgress(state, { slots });
}

function setMirrorStatus(state: PlayerState, mirrorStatus: MirrorStatus): PlayerState {
  const mirrorUsed = state.progress.mirrorUsed || mirrorStatus === 'on';
  return updateProgress({ ...state, mirrorStatus }, { mirrorUsed });
}

/** The system reports its camera permission dialog as the background, which must not pause. */
function enterBackground(state: PlayerState): PlayerState {
  return {
    ...state,
    backgroundSinceMs: state.backgroundSinceMs ?? state.measuredAtMs,
    isPaused: state.isPaused || state.mirrorStatus !== 'requesting',
  };
}

function applyAction(state: PlayerState, action: PlayerAction): PlayerState {
  switch (action.type) {
    case 'tick':
      return state;
    case 'pause':
      return { ...state, isPaused: true };
    case 'resume':
      return { ...state, isPaused: false };
    case 'skip':
      return startNextStep(state);
    case 'back':
      return startStep(state, getBackStepIndex(state));
    case 'done':
      return isRepStep(getCurrentStep(state)) ? completeStep(state) : state;
    case 'end':
      return updateProgress(state, { hasEnded: true });
    case 'background':
      return enterBackground(state);
    case 'foreground':
      return { ...state, backgroundSinceMs: undefined };
    case 'set-gear':
      return setGear(state, action.gear);
    case 'set-mirror':
      return setMirrorStatus(state, action.status);
  }
}

/** Brings `state` up to `event.nowMs`, then applies the event unless the workout has ended. */
export function reducePlayer(state: PlayerState, event: PlayerEvent): PlayerState {
  const currentState = advanceClock(state, event.nowMs);
  return currentState.progress.hasEnded ? currentState : applyAction(currentState, event);
}
