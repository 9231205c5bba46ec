import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from '@/services/services';

export function openMmkvStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: 'jumpset', recoveryStrategy: 'recover-on-error' });

  return {
    getKeys: () => mmkv.getAllKeys(),
    getString: (key) => mmkv.getString(key),
    set: (key, value) => {
      mmkv.set(key, value);
    },
    // MMKV's `remove` and `clearAll` do not throw on failure, so both check their effect.
    remove: (key) => {
      mmkv.remove(key);
      if (mmkv.contains(key)) {
        throw new Error(`MMKV did not remove key "${key}"`);
      }
    },
    clear: () => {
      mmkv.clearAll();
      const keyCount = mmkv.getAllKeys().length;
      if (keyCount > 0) {
        throw new Error(`MMKV holds ${keyCount} keys after clearAll`);
      }
    },
  };
}
