import { randomUUID } from 'expo-crypto';
import type { Services } from '@/services/services';
import appConfig from '../../app.json';
import { createExpoAudio } from './createExpoAudio';
import { expoCamera } from './expoCamera';
import { expoHaptics } from './expoHaptics';
import { expoSharing } from './expoSharing';
import { expoWakeLock } from './expoWakeLock';
import { openMmkvStorage } from './openMmkvStorage';
import { systemAppState } from './systemAppState';
import { systemClock } from './systemClock';

export function createDeviceServices(): Services {
  return {
    appVersion: appConfig.expo.version,
    openStorage: openMmkvStorage,
    clock: systemClock,
    random: Math.random,
    createId: randomUUID,
    appState: systemAppState,
    camera: expoCamera,
    audio: createExpoAudio(),
    haptics: expoHaptics,
    sharing: expoSharing,
    wakeLock: expoWakeLock,
  };
}
