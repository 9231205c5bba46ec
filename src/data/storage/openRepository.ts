import type { AthleteData } from '@/domain/athlete/athleteData';
import type { KeyValueStorage } from '@/services/services';
import { listRecordChanges } from './listRecordChanges';
import { openJournaledStorage } from './openJournaledStorage';
import { readAthleteData } from './readAthleteData';
import { findWritableKey } from './recordKeys';

export type WriteResult = 'written' | 'written-on-retry' | 'failed';

export type Repository = {
  /** Writes the records that differ, together with any left from a failed write. */
  write: (previous: AthleteData, next: AthleteData) => WriteResult;
  /** Writes the records left from a failed write, if any. */
  flush: () => WriteResult;
  /** Removes every record, unreadable ones included. */
  erase: () => WriteResult;
};

type OpenResult = {
  repository: Repository;
  data: AthleteData;
  unreadableRecordCount: number;
};

export function openRepository(keyValueStorage: KeyValueStorage): OpenResult {
  const storage = openJournaledStorage(keyValueStorage);
  const { data, unreadableKeys } = readAthleteData(storage);

  function isUnreadable(key: string): boolean {
    return unreadableKeys.has(key);
  }

  function flush(): WriteResult {
    return runWithOneRetry(storage.flush);
  }

  function write(previous: AthleteData, next: AthleteData): WriteResult {
    const changes = listRecordChanges(previous, next);
    storage.stage(changes.map(([key, value]) => [findWritableKey(key, isUnreadable), value]));
    return flush();
  }

  function erase(): WriteResult {
    return runWithOneRetry(() => {
      storage.clear();
      unreadableKeys.clear();
    });
  }

  return { repository: { write, flush, erase }, data, unreadableRecordCount: unreadableKeys.size };
}

function runWithOneRetry(write: () => void): WriteResult {
  if (tryWrite(write)) {
    return 'written';
  }
  return tryWrite(write) ? 'written-on-retry' : 'failed';
}

function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
