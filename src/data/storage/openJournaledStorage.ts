import * as v from 'valibot';
import type { KeyValueStorage } from '@/services/services';
import { decodeRecord, encodeRecord } from './recordCodec';
import { createRecordKey, findWritableKey } from './recordKeys';

/** A key and its new value. A null value removes the key. */
export type Change = [key: string, value: string | null];

export type JournaledStorage = Pick<KeyValueStorage, 'getKeys' | 'getString' | 'clear'> & {
  stage: (changes: Change[]) => void;
  /** Writes all staged changes. On failure it throws and they stay staged. */
  flush: () => void;
};

const journalSchema = v.array(v.tuple([v.string(), v.nullable(v.string())]));

/**
 * Makes a change to several keys atomic. The changes are first written under one journal key,
 * which is removed after the last of them. A journal found on opening is staged again, so a
 * process that was killed between two writes leaves either all of the changes or none.
 */
export function openJournaledStorage(storage: KeyValueStorage): JournaledStorage {
  function readJournal(key: string): Change[] | undefined {
    const text = storage.getString(key);
    return text === undefined ? [] : decodeRecord(journalSchema, text);
  }

  const journalKey = findWritableKey(createRecordKey('journal'), (key) => !readJournal(key));
  const stagedValues = new Map(readJournal(journalKey));

  function getKeys(): string[] {
    const unchangedKeys = storage
      .getKeys()
      .filter((key) => key !== journalKey && !stagedValues.has(key));
    const writtenKeys = [...stagedValues.keys()].filter((key) => stagedValues.get(key) !== null);
    return unchangedKeys.concat(writtenKeys);
  }

  function getString(key: string): string | undefined {
    const stagedValue = stagedValues.get(key);
    return stagedValue === null ? undefined : (stagedValue ?? storage.getString(key));
  }

  function stage(changes: Change[]): void {
    for (const [key, value] of changes) {
      stagedValues.set(key, value);
    }
  }

  function flush(): void {
    const needsJournal = stagedValues.size > 1;
    if (needsJournal) {
      storage.set(journalKey, encodeRecord([...stagedValues]));
    }
    for (const [key, value] of stagedValues) {
      if (value === null) {
        storage.remove(key);
      } else {
        storage.set(key, value);
      }
    }
    if (needsJournal) {
      storage.remove(journalKey);
    }
    stagedValues.clear();
  }

  function clear(): void {
    storage.clear();
    stagedValues.clear();
  }

  return { getKeys, getString, stage, flush, clear };
}
