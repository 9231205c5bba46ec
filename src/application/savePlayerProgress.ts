import type { PlayerProgress } from '@/domain/player/activeWorkout';
import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

/** Does nothing once the workout has ended or was discarded, so a late timer cannot revive it. */
export function savePlayerProgress(runtime: Runtime, progress: PlayerProgress): void {
  const { activeWorkout } = runtime.store.getState();
  if (!activeWorkout || activeWorkout.progress.hasEnded) {
    return;
  }
  const updatedAt = runtime.services.clock.getDate().toISOString();
  commitChanges(runtime, { activeWorkout: { ...activeWorkout, progress, updatedAt } });
}
