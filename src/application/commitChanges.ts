import type { WriteResult } from '@/data/storage/openRepository';
import type { AthleteData } from '@/domain/athlete/athleteData';
import type { Runtime } from './createRuntime';

/** Applies `changes` in memory and in storage. They stay in memory when the write fails. */
export function commitChanges(runtime: Runtime, changes: Partial<AthleteData>): void {
  const { repository, store } = runtime;
  const previous = store.getState();
  const result = repository.write(previous, { ...previous, ...changes });
  store.setState(changes);
  reportWriteResult(runtime, result);
}

export function flushUnsavedChanges(runtime: Runtime): void {
  reportWriteResult(runtime, runtime.repository.flush());
}

function reportWriteResult({ store }: Runtime, result: WriteResult): void {
  if (result !== 'written') {
    store.setState({ writeFailure: { hasRetrySucceeded: result === 'written-on-retry' } });
  }
}
