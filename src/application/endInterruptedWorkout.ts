import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

/** Keeps `updatedAt`, so the session ends when it was interrupted and not when it was found. */
export function endInterruptedWorkout(runtime: Runtime): void {
  const { activeWorkout } = runtime.store.getState();
  if (activeWorkout) {
    const progress = { ...activeWorkout.progress, hasEnded: true };
    commitChanges(runtime, { activeWorkout: { ...activeWorkout, progress } });
  }
}
