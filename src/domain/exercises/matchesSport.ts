import type { Exercise, Sport } from './exercise';

export function matchesSport(exercise: Exercise, sport: Sport): boolean {
  return sport === 'general' || exercise.sports.includes(sport);
}
