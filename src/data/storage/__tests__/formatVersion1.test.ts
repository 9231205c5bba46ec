import { createMemoryStorage } from '@test/createMemoryStorage';
import storedValues from '@test/fixtures/storageVersion1.json';
import { calculateStats } from '@/domain/sessions/calculateStats';
import { openRepository } from '../openRepository';

// The fixture is data as released. Never edit it: add a migration instead.
const { data, unreadableRecordCount } = openRepository(
  createMemoryStorage(new Map(Object.entries(storedValues))),
);

describe('data in format version 1', () => {
  it('has no unreadable record', () => {
    expect(unreadableRecordCount).toBe(0);
  });

  it('keeps the profile and preferences', () => {
    expect(data).toMatchObject({
      profile: { nickname: 'Sam', ageBand: '11-13', gear: ['bodyweight', 'dumbbells'] },
      preferences: { isSoundEnabled: false },
    });
  });

  it('keeps each session', () => {
    expect(data.log.sessions).toMatchObject([
      { localDate: '2027-01-11', points: 300, effort: 4, note: 'Tough 💪' },
      { localDate: '2027-01-12', points: 240, sport: 'tennis', mirrorUsed: true },
      { localDate: '2027-01-13', points: 76, status: 'partial', completedItems: 5 },
    ]);
  });

  it('keeps the totals, rewards included', () => {
    expect(calculateStats(data.log, '2027-01-13')).toMatchObject({
      totalPoints: 866,
      currentStreak: 2,
    });
  });

  it('keeps the badges', () => {
    expect(data.log.badges).toHaveLength(6);
  });

  it('keeps the interrupted workout', () => {
    expect(data.activeWorkout?.progress).toMatchObject({ stepIndex: 13, hasEnded: false });
  });
});
