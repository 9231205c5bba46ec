import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { createActiveWorkout, type ActiveWorkout } from '@/domain/player/activeWorkout';
import { buildTimeline } from '@/domain/workouts/buildTimeline';
import { generateWorkout } from '@/domain/workouts/generateWorkout';
import type { Workout, WorkoutSetup } from '@/domain/workouts/workout';
import { createSeededRandom } from './createSeededRandom';

export function buildWorkout(setup: Partial<WorkoutSetup> = {}, seed = 1): Workout {
  return generateWorkout({
    exercises: EXERCISES,
    setup: {
      durationMin: 15,
      sport: 'soccer',
      goal: 'strength',
      ageBand: '11-13',
      gear: ['bodyweight'],
      ...setup,
    },
    random: createSeededRandom(seed),
    id: `workout-${seed}`,
    createdAt: '2026-11-24T12:00:00.000Z',
  });
}

type ActiveWorkoutOptions = {
  startedAt: Date;
  workout?: Workout;
  sessionId?: string;
  /** The number of leading slots that are completed. The default is all of them. */
  completedItems?: number;
  hasEnded?: boolean;
};

/** A workout played without a pause up to the start of slot `completedItems`. */
export function buildActiveWorkout({
  startedAt,
  workout = buildWorkout(),
  sessionId = 'active-session',
  completedItems = Infinity,
  hasEnded = true,
}: ActiveWorkoutOptions): ActiveWorkout {
  const activeWorkout = createActiveWorkout(workout, sessionId, startedAt);
  const timeline = buildTimeline(workout);
  const playedSteps = timeline.filter(
    (step) =>
      step.slotIndex < completedItems ||
      (step.slotIndex === completedItems && step.kind !== 'work'),
  );
  const activeMs = playedSteps.reduce((sum, step) => sum + step.durationSec * 1000, 0);

  return {
    ...activeWorkout,
    updatedAt: new Date(startedAt.getTime() + activeMs).toISOString(),
    progress: {
      ...activeWorkout.progress,
      stepIndex: Math.min(playedSteps.length, timeline.length - 1),
      activeMs,
      slots: activeWorkout.progress.slots.map((slot, index) => ({
        ...slot,
        isCompleted: index < completedItems,
      })),
      hasEnded,
    },
  };
}
