import { createRuntime, type Runtime } from '@/application/createRuntime';
import { saveSession } from '@/application/saveSession';
import { savePlayerProgress } from '@/application/savePlayerProgress';
import { startWorkout } from '@/application/startWorkout';
import { calculateStats } from '@/domain/sessions/calculateStats';
import { buildActiveWorkout, buildWorkout } from './buildActiveWorkout';
import { buildProfile } from './buildProfile';
import { createFakeServices } from './createFakeServices';
import { createMemoryStorage, type MemoryStorage } from './createMemoryStorage';
import { seedStorage } from './seedStorage';

export function createOnboardedStorage(): MemoryStorage {
  const storage = createMemoryStorage();
  seedStorage(storage, { profile: buildProfile() });
  return storage;
}

/** Launches the app's operations and state on `storage`, without any screen. */
export function launchRuntime(storage: MemoryStorage): Runtime {
  return createRuntime(createFakeServices({ storage }).services);
}

/** Plays `workout` until Finish would open, and returns the session ID. */
export function playWorkout(runtime: Runtime, completedItems?: number, workout = buildWorkout()) {
  startWorkout(runtime, workout);
  const startedAt = runtime.services.clock.getDate();
  savePlayerProgress(runtime, buildActiveWorkout({ startedAt, workout, completedItems }).progress);
  return runtime.store.getState().activeWorkout?.sessionId ?? '';
}

export function playAndSaveWorkout(runtime: Runtime, completedItems?: number) {
  const sessionId = playWorkout(runtime, completedItems);
  saveSession(runtime, sessionId, { effort: 3 });
  return sessionId;
}

export function getStats({ store }: Runtime) {
  const { log, today } = store.getState();
  return calculateStats(log, today);
}

/** The log in a form that does not depend on the order of its records. */
export function getSortedLog({ store }: Runtime) {
  const { sessions, challenges, badges } = store.getState().log;
  const compareIds = (left: { id: string }, right: { id: string }) =>
    left.id.localeCompare(right.id);
  return {
    sessions: [...sessions].sort(compareIds),
    challenges: [...challenges].sort(compareIds),
    badges: [...badges].sort(compareIds),
  };
}
