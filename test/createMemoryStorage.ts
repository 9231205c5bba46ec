import type { KeyValueStorage } from '@/services/services';

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** Makes `count` writes throw, after `skipCount` more have succeeded. */
  failWrites: (count: number, skipCount?: number) => void;
  /** Counts `set`, `remove` and `clear` calls, failed ones included. */
  getWriteCount: () => number;
};

export function createMemoryStorage(
  values = new Map<string, string>(),
  onChange?: () => void,
): MemoryStorage {
  let writeCount = 0;
  let firstFailingWrite = 0;
  let lastFailingWrite = 0;

  function write(applyChange: () => unknown): void {
    writeCount += 1;
    if (writeCount >= firstFailingWrite && writeCount <= lastFailingWrite) {
      throw new Error(`Injected failure of write ${writeCount}`);
    }
    applyChange();
    onChange?.();
  }

  return {
    values,
    getKeys: () => [...values.keys()],
    getString: (key) => values.get(key),
    set: (key, value) => {
      write(() => values.set(key, value));
    },
    remove: (key) => {
      write(() => values.delete(key));
    },
    clear: () => {
      write(() => {
        values.clear();
      });
    },
    failWrites: (count, skipCount = 0) => {
      firstFailingWrite = writeCount + skipCount + 1;
      lastFailingWrite = writeCount + skipCount + count;
    },
    getWriteCount: () => writeCount,
  };
}
