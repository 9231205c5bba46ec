import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

export function setSoundEnabled(runtime: Runtime, isSoundEnabled: boolean): void {
  const { preferences } = runtime.store.getState();
  commitChanges(runtime, { preferences: { ...preferences, isSoundEnabled } });
}
