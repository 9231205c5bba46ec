import { getCurrentStep, isRunning, type PlayerState } from './playerState';

/** Steps last whole seconds, so every displayed second and every half time is a multiple of it. */
const TICK_INTERVAL_MS = 500;
const FINAL_COUNTDOWN_SEC = 3;
const SIDE_SWITCH_DURATION_MS = 4000;
const COACHING_CUE_DURATION_MS = 5000;

/** Pass `nowMs` to extrapolate between two ticks. */
export function getRemainingMs(state: PlayerState, nowMs = state.measuredAtMs): number {
  const unmeasuredMs = isRunning(state) ? Math.max(0, nowMs - state.measuredAtMs) : 0;
  const elapsedMs = state.progress.stepElapsedMs + unmeasuredMs;
  return Math.max(0, getCurrentStep(state).durationMs - elapsedMs);
}

export function getRemainingSec(state: PlayerState): number {
  return Math.ceil(getRemainingMs(state) / 1000);
}

export function isFinalCountdown(state: PlayerState): boolean {
  return getRemainingSec(state) <= FINAL_COUNTDOWN_SEC;
}

/** The delay is measured from the step's start, so a late tick shortens the next one. */
export function getNextTickDelayMs({ progress }: PlayerState): number {
  return TICK_INTERVAL_MS - (progress.stepElapsedMs % TICK_INTERVAL_MS);
}

function getMsSinceHalfTime(state: PlayerState): number {
  return state.progress.stepElapsedMs - getCurrentStep(state).durationMs / 2;
}

/** Returns undefined for a step without a side switch. */
export function getCurrentSide(state: PlayerState): 'first' | 'second' | undefined {
  if (!getCurrentStep(state).hasSideSwitch) {
    return undefined;
  }
  return getMsSinceHalfTime(state) < 0 ? 'first' : 'second';
}

/** True at the start of the second side, while the athlete is told to change. */
export function isSwitchingSides(state: PlayerState): boolean {
  return getCurrentSide(state) === 'second' && getMsSinceHalfTime(state) < SIDE_SWITCH_DURATION_MS;
}

export function getCoachingCueIndex({ progress }: PlayerState, cueCount: number): number {
  return Math.floor(progress.stepElapsedMs / COACHING_CUE_DURATION_MS) % cueCount;
}
