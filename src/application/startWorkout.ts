import { createActiveWorkout } from '@/domain/player/activeWorkout';
import type { Workout } from '@/domain/workouts/workout';
import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

/** Returns false and changes nothing while another workout is active, as after a double tap. */
export function startWorkout(runtime: Runtime, workout: Workout): boolean {
  const { services, store } = runtime;
  const { profile, activeWorkout } = store.getState();
  if (!profile) {
    throw new Error(`Workout ${workout.id} cannot start before the safety notice is accepted`);
  }
  if (activeWorkout) {
    return false;
  }
  commitChanges(runtime, {
    activeWorkout: createActiveWorkout(workout, services.createId(), services.clock.getDate()),
  });
  store.setState({ todaySetup: undefined });
  return true;
}
