import { getCurrentStep, isRunning, type PlayerState } from './playerState';
import { getCurrentSide, getRemainingSec, isFinalCountdown } from './stepTiming';

export type PlayerCue = 'countdown' | 'start' | 'switch-sides' | 'rest' | 'finish';

/** Returns at most one cue, so a tick that spans several steps plays no backlog. */
export function selectCue(previous: PlayerState, next: PlayerState): PlayerCue | undefined {
  if (!isRunning(previous) || next.isPaused) {
    return undefined;
  }
  if (next.progress.hasEnded) {
    return 'finish';
  }
  if (next.stepStartCount !== previous.stepStartCount) {
    return getCurrentStep(next).kind === 'work' ? 'start' : 'rest';
  }
  if (getCurrentSide(previous) === 'first' && getCurrentSide(next) === 'second') {
    return 'switch-sides';
  }
  const isNewSecond = getRemainingSec(next) !== getRemainingSec(previous);
  return isNewSecond && isFinalCountdown(next) ? 'countdown' : undefined;
}

/** True for every change of progress except the passing of time within a step. */
export function shouldSaveProgress(previous: PlayerState, next: PlayerState): boolean {
  return (
    next.stepStartCount !== previous.stepStartCount ||
    next.isPaused !== previous.isPaused ||
    next.progress.slots !== previous.progress.slots ||
    next.progress.mirrorUsed !== previous.progress.mirrorUsed ||
    next.progress.hasEnded !== previous.progress.hasEnded
  );
}
