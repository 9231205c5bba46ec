import { createMemoryStorage } from '@test/createMemoryStorage';
import {
  createOnboardedStorage,
  getSortedLog,
  getStats,
  launchRuntime,
  playAndSaveWorkout,
  playWorkout,
} from '@test/launchRuntime';
import { flushUnsavedChanges } from '../commitChanges';
import { findSessionOutcome } from '../findSessionOutcome';
import { saveSession } from '../saveSession';
import { setSoundEnabled } from '../setSoundEnabled';

const RATING = { effort: 4, note: 'Fun' } as const;

jest.useFakeTimers({ now: new Date(2027, 0, 14, 16, 30) });

function launchOnFinish() {
  const storage = createOnboardedStorage();
  const runtime = launchRuntime(storage);
  return { storage, runtime, sessionId: playWorkout(runtime) };
}

/** Saves the session of a copy of `values` without any failure. */
function saveWithoutFailure(values: Map<string, string>, sessionId: string) {
  const storage = createMemoryStorage(new Map(values));
  const runtime = launchRuntime(storage);
  saveSession(runtime, sessionId, RATING);
  return { log: getSortedLog(runtime), writeCount: storage.getWriteCount() };
}

describe('saveSession', () => {
  it('stores the outcome that Finish displayed', () => {
    const { storage, runtime, sessionId } = launchOnFinish();
    const displayedOutcome = findSessionOutcome(runtime.store.getState(), sessionId);

    saveSession(runtime, sessionId, RATING);

    expect(findSessionOutcome(launchRuntime(storage).store.getState(), sessionId)).toEqual({
      ...displayedOutcome,
      session: { ...displayedOutcome?.session, ...RATING },
    });
  });

  it('removes the active workout', () => {
    const { storage, runtime, sessionId } = launchOnFinish();
    saveSession(runtime, sessionId, RATING);
    expect(launchRuntime(storage).store.getState().activeWorkout).toBeUndefined();
  });

  it('pays nothing for a repeated call', () => {
    const { runtime, sessionId } = launchOnFinish();
    saveSession(runtime, sessionId, RATING);
    const firstStats = getStats(runtime);

    saveSession(runtime, sessionId, RATING);

    expect(getStats(runtime)).toEqual(firstStats);
  });

  it('updates the rating of the same record on a repeated call', () => {
    const { storage, runtime, sessionId } = launchOnFinish();
    saveSession(runtime, sessionId, RATING);

    saveSession(runtime, sessionId, { effort: 1 });

    const { sessions } = getSortedLog(launchRuntime(storage));
    expect(sessions.map(({ effort, note }) => [effort, note])).toEqual([[1, undefined]]);
  });

  it('does not rewrite an earlier session', () => {
    const storage = createOnboardedStorage();
    const runtime = launchRuntime(storage);
    const earlierId = playAndSaveWorkout(runtime);
    const setSpy = jest.spyOn(storage, 'set');

    playAndSaveWorkout(runtime);

    expect(JSON.stringify(setSpy.mock.calls)).not.toContain(`session:${earlierId}`);
  });

  it('throws for an unknown session ID', () => {
    const { runtime } = launchOnFinish();
    expect(() => saveSession(runtime, 'unknown', RATING)).toThrow('unknown');
  });
});

describe('a save whose write fails', () => {
  it('is stored by the one retry', () => {
    const { storage, runtime, sessionId } = launchOnFinish();
    storage.failWrites(1);
    saveSession(runtime, sessionId, RATING);
    expect(getStats(launchRuntime(storage)).sessionCount).toBe(1);
  });

  it('is attempted exactly twice', () => {
    const { storage, runtime, sessionId } = launchOnFinish();
    const earlierWriteCount = storage.getWriteCount();
    storage.failWrites(Infinity);
    saveSession(runtime, sessionId, RATING);
    expect(storage.getWriteCount() - earlierWriteCount).toBe(2);
  });

  it('stays in the totals', () => {
    const { storage, runtime, sessionId } = launchOnFinish();
    storage.failWrites(Infinity);
    saveSession(runtime, sessionId, RATING);
    expect(getStats(runtime)).toMatchObject({ sessionCount: 1, currentStreak: 1 });
  });

  it('is stored with the next write', () => {
    const { storage, runtime, sessionId } = launchOnFinish();
    storage.failWrites(2);
    saveSession(runtime, sessionId, RATING);

    setSoundEnabled(runtime, false);

    expect(getSortedLog(launchRuntime(storage))).toEqual(getSortedLog(runtime));
  });
});

describe('a failure at each write of a save', () => {
  const reference = launchOnFinish();
  const { sessionId } = reference;
  const expected = saveWithoutFailure(reference.storage.values, sessionId);
  const writeIndexes = Array.from({ length: expected.writeCount }, (_, index) => index);

  function saveWithFailureAt(writeIndex: number) {
    const storage = createMemoryStorage(new Map(reference.storage.values));
    const runtime = launchRuntime(storage);
    storage.failWrites(Infinity, writeIndex);
    saveSession(runtime, sessionId, RATING);
    storage.failWrites(0);
    return { storage, runtime };
  }

  it('covers a save with a reward and a badge', () => {
    expect([expected.log.challenges, expected.log.badges]).not.toContainEqual([]);
  });

  it.each(writeIndexes)('loses and doubles nothing when write %i fails and recovers', (index) => {
    const { storage, runtime } = saveWithFailureAt(index);
    flushUnsavedChanges(runtime);
    expect(getSortedLog(launchRuntime(storage))).toEqual(expected.log);
  });

  it('leaves the workout for Finish when the process is killed before the first write', () => {
    const { storage } = saveWithFailureAt(0);
    expect(launchRuntime(storage).store.getState()).toMatchObject({
      activeWorkout: { sessionId },
      log: { sessions: [], challenges: [], badges: [] },
    });
  });

  it.each(writeIndexes.slice(1))('completes the save after a kill before write %i', (index) => {
    const relaunched = launchRuntime(saveWithFailureAt(index).storage);
    expect([getSortedLog(relaunched), relaunched.store.getState().activeWorkout]).toEqual([
      expected.log,
      undefined,
    ]);
  });
});
