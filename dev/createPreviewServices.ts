import { createSeededRandom } from '@test/createSeededRandom';
import { randomUUID } from 'expo-crypto';
import { createExpoAudio } from '@/platform/createExpoAudio';
import { systemAppState } from '@/platform/systemAppState';
import type { Services } from '@/services/services';
import appConfig from '../app.json';
import type { PreviewOptions } from './readPreviewOptions';
import { createPreviewCamera } from './stand-ins/createPreviewCamera';
import { createPreviewClock } from './stand-ins/createPreviewClock';
import { createPreviewSharing } from './stand-ins/createPreviewSharing';
import { createPreviewStorage } from './stand-ins/createPreviewStorage';

export function createPreviewServices(options: PreviewOptions): Services {
  const clock = createPreviewClock(options.date ?? new Date(), options.speed);
  const storage = createPreviewStorage(options.sample, clock.getDate());
  storage.failWrites(options.failedWrites);

  return {
    appVersion: appConfig.expo.version,
    openStorage: () => {
      if (options.sample === 'unopenable') {
        throw new Error('Injected failure of openStorage');
      }
      return storage;
    },
    clock,
    random: options.seed === undefined ? Math.random : createSeededRandom(options.seed),
    createId: randomUUID,
    appState: systemAppState,
    camera: createPreviewCamera(options.camera),
    audio: createExpoAudio(),
    haptics: { playEffect: () => undefined },
    sharing: createPreviewSharing(options.sharing === 'available'),
    wakeLock: { acquire: () => () => undefined },
  };
}
