import type { AgeBand, Exercise } from '@/domain/exercises/exercise';
import { calculateAmount } from './blockSizing';
import type { WorkoutSetup } from './workout';
import { getWorkoutLayout } from './workoutLayout';

/** Landings per workout. Only plyo holds `jump` exercises, so that block has the whole limit. */
export const LANDING_LIMITS: Record<AgeBand, number> = { '8-10': 60, '11-13': 80, '14-17': 100 };

/** Returns the landings that `exercise` adds to a workout, over all rounds. */
export function countLandings(exercise: Exercise, setup: WorkoutSetup): number {
  if (exercise.group !== 'jump') {
    return 0;
  }
  return calculateAmount(exercise, setup) * getWorkoutLayout(setup).rounds;
}
