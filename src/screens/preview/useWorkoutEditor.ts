import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getExerciseForm } from '@/domain/exercises/exerciseForms';
import type { DurationMin, Workout, WorkoutItem } from '@/domain/workouts/workout';
import {
  getPlannedWorkout,
  listSwapCandidates,
  swapPlanItem,
  type ItemPosition,
  type WorkoutPlan,
} from '@/domain/workouts/workoutPlan';
import { useCatalog } from '@/hooks/useCatalog';
import { useServices } from '@/hooks/useServices';
import { useWorkoutPlan } from '@/hooks/useWorkoutPlan';
import { hideToast, showToast } from '@/ui/toast/showToast';

/** It outlives `isOpen`, so the sheet keeps its content while it slides out. */
type Swap = {
  isOpen: boolean;
  position: ItemPosition;
  item: WorkoutItem;
  candidates: WorkoutItem[];
};

type WorkoutEditor = {
  plan: WorkoutPlan;
  workout: Workout;
  swap: Swap | undefined;
  openSwap: (item: WorkoutItem, position: ItemPosition) => void;
  closeSwap: () => void;
  applySwap: (candidate: WorkoutItem) => void;
  regenerate: () => void;
  setEquipmentDisabled: (isEquipmentDisabled: boolean) => void;
};

export function useWorkoutEditor(durationMin: DurationMin): WorkoutEditor {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { exercises, getExercise } = useCatalog();
  const { plan, setPlan, createRegeneratedPlan } = useWorkoutPlan(durationMin);
  const [swap, setSwap] = useState<Swap>();

  function replacePlan(nextPlan: WorkoutPlan): void {
    // Undo restores a whole plan, so it must not outlive the next edit.
    hideToast();
    haptics.playEffect('light');
    setPlan(nextPlan);
  }

  function openSwap(item: WorkoutItem, position: ItemPosition): void {
    hideToast();
    const candidates = listSwapCandidates({ exercises, plan, position });
    setSwap({ isOpen: true, position, item, candidates });
  }

  function closeSwap(): void {
    setSwap((currentSwap) => currentSwap && { ...currentSwap, isOpen: false });
  }

  function applySwap(candidate: WorkoutItem): void {
    if (!swap?.isOpen) {
      return;
    }
    const { name } = getExerciseForm(getExercise(candidate.exerciseId), candidate.gear);
    replacePlan(swapPlanItem({ plan, position: swap.position, item: candidate }));
    closeSwap();
    showToast({
      icon: 'check-bold',
      message: t('preview.swap.done', { name }),
      action: { label: t('preview.swap.undo'), onPress: () => replacePlan(plan) },
    });
  }

  return {
    plan,
    workout: getPlannedWorkout(plan, exercises),
    swap,
    openSwap,
    closeSwap,
    applySwap,
    regenerate: () => replacePlan(createRegeneratedPlan()),
    setEquipmentDisabled: (isEquipmentDisabled) => replacePlan({ ...plan, isEquipmentDisabled }),
  };
}
