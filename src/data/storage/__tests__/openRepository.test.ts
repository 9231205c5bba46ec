import { buildActiveWorkout } from '@test/buildActiveWorkout';
import { buildProfile } from '@test/buildProfile';
import { buildSession } from '@test/buildSession';
import { createMemoryStorage } from '@test/createMemoryStorage';
import { seedStorage } from '@test/seedStorage';
import { EMPTY_ATHLETE_DATA } from '@/domain/athlete/athleteData';
import { EMPTY_TRAINING_LOG } from '@/domain/sessions/trainingLog';
import { openRepository } from '../openRepository';
import { encodeRecord } from '../recordCodec';

const SESSION = buildSession({ id: 'valid' });

const UNREADABLE_SESSIONS = {
  'truncated JSON': encodeRecord(SESSION).slice(0, 80),
  'an empty value': '',
  'a null value': 'null',
  'a newer format version': JSON.stringify({ version: 2, data: SESSION }),
  'an effort out of range': encodeRecord({ ...SESSION, effort: 6 }),
  'negative points': encodeRecord({ ...SESSION, points: -1 }),
  'a date that does not exist': encodeRecord({ ...SESSION, localDate: '2027-02-30' }),
  'an invalid timestamp': encodeRecord({ ...SESSION, startedAt: 'later' }),
  'an unknown sport': encodeRecord({ ...SESSION, sport: 'chess' }),
  'an invalid slot': encodeRecord({ ...SESSION, slots: [{ exerciseId: 'squat' }] }),
};

function createStorageWith(key: string, value: string) {
  const storage = createMemoryStorage();
  seedStorage(storage, { log: { ...EMPTY_TRAINING_LOG, sessions: [SESSION] } });
  storage.values.set(key, value);
  return storage;
}

describe.each(Object.entries(UNREADABLE_SESSIONS))('a session record with %s', (_, value) => {
  it('is counted as unreadable while the other sessions open', () => {
    expect(openRepository(createStorageWith('session:other', value))).toMatchObject({
      data: { log: { sessions: [SESSION] } },
      unreadableRecordCount: 1,
    });
  });
});

describe('an unreadable profile', () => {
  const NEWER_PROFILE = JSON.stringify({ version: 2, data: {} });

  function onboardAgain() {
    const storage = createStorageWith('profile:', NEWER_PROFILE);
    const { repository, data } = openRepository(storage);
    repository.write(data, { ...data, profile: buildProfile() });
    return storage;
  }

  it('is not overwritten by a new profile', () => {
    expect(onboardAgain().getString('profile:')).toBe(NEWER_PROFILE);
  });

  it('does not hide the new profile', () => {
    expect(openRepository(onboardAgain()).data.profile).toEqual(buildProfile());
  });
});

describe('openRepository', () => {
  it('opens empty storage as a first launch', () => {
    expect(openRepository(createMemoryStorage()).data).toEqual(EMPTY_ATHLETE_DATA);
  });

  it('counts a record of an unknown kind as unreadable', () => {
    const storage = createStorageWith('team:1', encodeRecord({}));
    expect(openRepository(storage).unreadableRecordCount).toBe(1);
  });

  it('does not overwrite an unreadable journal', () => {
    const storage = createStorageWith('journal:', '[[');
    seedStorage(storage, { profile: buildProfile(), preferences: { isSoundEnabled: false } });
    expect(storage.getString('journal:')).toBe('[[');
  });

  it('rejects an active workout whose step is outside its timeline', () => {
    const activeWorkout = buildActiveWorkout({ startedAt: new Date(0) });
    const progress = { ...activeWorkout.progress, stepIndex: 99 };
    const storage = createStorageWith(
      'activeWorkout:',
      encodeRecord({ ...activeWorkout, progress }),
    );
    expect(openRepository(storage).data.activeWorkout).toBeUndefined();
  });

  it('erases unreadable records too', () => {
    const storage = createStorageWith('session:other', '{');
    openRepository(storage).repository.erase();
    expect(storage.getKeys()).toEqual([]);
  });

  it('does not write unsaved changes after erasing', () => {
    const storage = createMemoryStorage();
    const { repository, data } = openRepository(storage);
    storage.failWrites(2);
    repository.write(data, { ...data, profile: buildProfile() });

    repository.erase();
    repository.flush();

    expect(storage.getKeys()).toEqual([]);
  });
});
