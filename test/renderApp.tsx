import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { openRepository } from '@/data/storage/openRepository';
import type { AthleteData } from '@/domain/athlete/athleteData';
import { buildProfile } from './buildProfile';
import { createFakeServices } from './createFakeServices';
import { createMemoryStorage, type MemoryStorage } from './createMemoryStorage';
import { seedStorage } from './seedStorage';

/** A Thursday afternoon, in the local time zone. */
export const DEFAULT_NOW = new Date(2027, 0, 14, 16, 30);

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

type RenderOptions = Partial<AthleteData> & {
  now?: Date;
  /** The seed of the random service. */
  seed?: number;
  storage?: MemoryStorage;
};

/** Launches the whole app on fake services. Pass `profile: undefined` for a first launch. */
export async function renderApp({
  now = DEFAULT_NOW,
  seed,
  storage = createMemoryStorage(),
  ...data
}: RenderOptions = {}) {
  jest.setSystemTime(now);
  seedStorage(storage, { profile: buildProfile(), ...data });
  const fakes = createFakeServices({ storage, seed });

  async function launch() {
    render(
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <App services={fakes.services} />
      </SafeAreaProvider>,
    );
    await act(() => Promise.resolve());
  }

  /** Ends the process without warning, and launches again on the same storage. */
  async function restart() {
    const valuesAtKill = [...storage.values];
    screen.unmount();
    storage.values.clear();
    valuesAtKill.forEach(([key, value]) => storage.values.set(key, value));
    await launch();
  }

  function setForeground(isForeground: boolean) {
    act(() => {
      fakes.emitAppState(isForeground);
    });
  }

  function readStoredData() {
    return openRepository(storage).data;
  }

  await launch();
  return { ...fakes, restart, setForeground, readStoredData };
}
