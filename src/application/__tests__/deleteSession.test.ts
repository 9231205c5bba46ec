import {
  createOnboardedStorage,
  getSortedLog,
  getStats,
  launchRuntime,
  playAndSaveWorkout,
} from '@test/launchRuntime';
import { deleteSession } from '../deleteSession';

jest.useFakeTimers({ now: new Date(2027, 0, 14, 16, 30) });

function launchWithOneSession() {
  const storage = createOnboardedStorage();
  const runtime = launchRuntime(storage);
  return { storage, runtime, sessionId: playAndSaveWorkout(runtime) };
}

describe('deleteSession', () => {
  it('takes back the points, the reward and the streak', () => {
    const { storage, runtime, sessionId } = launchWithOneSession();
    deleteSession(runtime, sessionId);
    expect(getStats(launchRuntime(storage))).toMatchObject({ totalPoints: 0, currentStreak: 0 });
  });

  it('keeps the badges', () => {
    const { storage, runtime, sessionId } = launchWithOneSession();
    const { badges } = getSortedLog(runtime);
    deleteSession(runtime, sessionId);
    expect(getSortedLog(launchRuntime(storage)).badges).toEqual(badges);
  });

  it.each([1, 2, 3])('leaves no reward behind after a kill before write %i', (writeIndex) => {
    const { storage, runtime, sessionId } = launchWithOneSession();
    storage.failWrites(Infinity, writeIndex);
    deleteSession(runtime, sessionId);
    expect(getStats(launchRuntime(storage)).totalPoints).toBe(0);
  });
});
