import type { Exercise } from './exercise';

export function getExerciseById(exercises: readonly Exercise[], id: string): Exercise {
  const exercise = exercises.find((candidate) => candidate.id === id);
  if (!exercise) {
    throw new Error(`Unknown exercise ID "${id}".`);
  }
  return exercise;
}
