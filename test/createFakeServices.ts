import { systemClock } from '@/platform/systemClock';
import type { Services } from '@/services/services';
import { createMemoryStorage } from './createMemoryStorage';
import { createSeededRandom } from './createSeededRandom';

let idCount = 0;

/** Services for Jest. The clock is the system's, which Jest's fake timers control. */
export function createFakeServices({ storage = createMemoryStorage(), seed = 1 } = {}) {
  const appStateListeners = new Set<(isForeground: boolean) => void>();
  const releaseWakeLock = jest.fn();

  const services = {
    appVersion: '1.0.0',
    openStorage: () => storage,
    clock: systemClock,
    random: createSeededRandom(seed),
    createId: () => `id-${(idCount += 1)}`,
    appState: {
      subscribe: (listener) => {
        appStateListeners.add(listener);
        return () => appStateListeners.delete(listener);
      },
    },
    camera: {
      requestPermission: jest.fn(() => Promise.resolve(true)),
      openSystemSettings: jest.fn(),
      Preview: jest.fn(() => null),
    },
    audio: { playCue: jest.fn() },
    haptics: { playEffect: jest.fn() },
    sharing: {
      captureImage: jest.fn(() => Promise.resolve('file:///cache/share.png')),
      shareImage: jest.fn(() => Promise.resolve()),
      deleteCapturedImages: jest.fn(),
    },
    wakeLock: { acquire: jest.fn(() => releaseWakeLock) },
  } satisfies Services;

  function emitAppState(isForeground: boolean) {
    for (const listener of [...appStateListeners]) {
      listener(isForeground);
    }
  }

  return { services, storage, emitAppState, releaseWakeLock };
}
