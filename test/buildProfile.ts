import type { Profile } from '@/domain/profile/profile';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    nickname: 'Sam',
    ageBand: '11-13',
    sport: 'soccer',
    goal: 'strength',
    gear: ['bodyweight'],
    safetyAcceptedAt: '2026-11-24T12:00:00.000Z',
    createdAt: '2026-11-24T12:00:00.000Z',
    ...overrides,
  };
}
