import { useState } from 'react';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import type { GenerateWorkoutInput } from '@/domain/workouts/generateWorkout';
import type { DurationMin } from '@/domain/workouts/workout';
import {
  createWorkoutPlan,
  regenerateWorkoutPlan,
  type WorkoutPlan,
} from '@/domain/workouts/workoutPlan';
import type { Services } from '@/services/services';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useTodaySetup } from './useTodaySetup';

type WorkoutPlanState = {
  plan: WorkoutPlan;
  setPlan: (plan: WorkoutPlan) => void;
  createRegeneratedPlan: () => WorkoutPlan;
};

function createGeneratorInput({
  random,
  createId,
  clock,
}: Services): Omit<GenerateWorkoutInput, 'setup'> {
  return { exercises: EXERCISES, random, id: createId(), createdAt: clock.getDate().toISOString() };
}

/** Generates a plan once, from the profile and today's setup. */
export function useWorkoutPlan(durationMin: DurationMin): WorkoutPlanState {
  const services = useServices();
  const { ageBand, gear } = useProfile();
  const { sport, goal, isEquipmentDisabled } = useTodaySetup();
  const [plan, setPlan] = useState(() =>
    createWorkoutPlan({
      ...createGeneratorInput(services),
      setup: { durationMin, sport, goal, ageBand, gear },
      isEquipmentDisabled,
    }),
  );

  function createRegeneratedPlan(): WorkoutPlan {
    return regenerateWorkoutPlan({ ...createGeneratorInput(services), plan });
  }

  return { plan, setPlan, createRegeneratedPlan };
}
