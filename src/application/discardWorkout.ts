import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

export function discardWorkout(runtime: Runtime): void {
  commitChanges(runtime, { activeWorkout: undefined });
}
