import type { Exercise } from '@/domain/exercises/exercise';
import { getExerciseById } from '@/domain/exercises/getExerciseById';
import exercisesJson from './exercises.json';

/** A JSON import widens enum values to `string`; exerciseCatalog.test.ts validates them. */
export const EXERCISES = exercisesJson as Exercise[];

export function getExercise(id: string): Exercise {
  return getExerciseById(EXERCISES, id);
}

/** For IDs in stored sessions, which can name an exercise that the catalog no longer has. */
export function findExercise(id: string): Exercise | undefined {
  return EXERCISES.find((exercise) => exercise.id === id);
}
