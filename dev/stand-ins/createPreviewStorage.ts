import { createMemoryStorage, type MemoryStorage } from '@test/createMemoryStorage';
import { seedStorage } from '@test/seedStorage';
import { createSampleData, type SampleName } from '../createSampleData';

const LOCAL_STORAGE_KEY = 'jumpset-preview';

/** The in-memory storage, copied to `localStorage` so that it survives a reload. */
export function createPreviewStorage(sample: SampleName | undefined, now: Date): MemoryStorage {
  const storedEntries = localStorage.getItem(LOCAL_STORAGE_KEY) ?? '[]';
  const values = new Map(sample ? [] : (JSON.parse(storedEntries) as [string, string][]));
  if (sample) {
    seedStorage(createMemoryStorage(values), createSampleData(sample, now));
  }
  if (sample === 'damaged') {
    values.set('session:truncated', '{"version":1,"data":{"id":"trunc');
  }

  // The large sample exceeds the quota of localStorage.
  if (sample === 'large') {
    return createMemoryStorage(values);
  }

  function persistValues(): void {
    localStorage.setItem(LOCAL_STORAGE_KEY, JSON.stringify([...values]));
  }

  persistValues();
  return createMemoryStorage(values, persistValues);
}
