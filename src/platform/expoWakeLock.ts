import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLockService } from '@/services/services';

const WAKE_LOCK_TAG = 'player';

export const expoWakeLock: WakeLockService = {
  acquire: () => {
    void activateKeepAwakeAsync(WAKE_LOCK_TAG);
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG);
  },
};
