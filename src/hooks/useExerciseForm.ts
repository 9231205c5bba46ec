import { getExercise } from '@/data/catalog/exerciseCatalog';
import { getExerciseForm, type ExerciseForm } from '@/domain/exercises/exerciseForms';
import type { WorkoutItem } from '@/domain/workouts/workout';

export function useExerciseForm({
  exerciseId,
  gear,
}: Pick<WorkoutItem, 'exerciseId' | 'gear'>): ExerciseForm {
  return getExerciseForm(getExercise(exerciseId), gear);
}
