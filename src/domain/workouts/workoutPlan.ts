import type { BlockType, Exercise } from '@/domain/exercises/exercise';
import { getExerciseForm } from '@/domain/exercises/exerciseForms';
import { getExerciseById } from '@/domain/exercises/getExerciseById';
import { createItem, filterToLowestTier, listCandidates } from './candidates';
import { generateWorkout, type GenerateWorkoutInput } from './generateWorkout';
import { countLandings, LANDING_LIMITS } from './landingLimit';
import { getBlock } from './listSlots';
import type { Workout, WorkoutItem, WorkoutSetup } from './workout';

/** The state behind Preview. Every function returns a new plan, so an old value is an undo. */
export type WorkoutPlan = {
  setup: WorkoutSetup;
  /** Keeps its gear while `isEquipmentDisabled` is true. Display `getPlannedWorkout` instead. */
  workout: Workout;
  /** The "No equipment today" switch. */
  isEquipmentDisabled: boolean;
};

export type ItemPosition = {
  blockType: BlockType;
  itemIndex: number;
};

type CreatePlanInput = GenerateWorkoutInput & { isEquipmentDisabled: boolean };
type RegeneratePlanInput = Omit<GenerateWorkoutInput, 'setup'> & { plan: WorkoutPlan };
type SwapTarget = { plan: WorkoutPlan; position: ItemPosition };
type ListSwapCandidatesInput = SwapTarget & { exercises: readonly Exercise[] };
type SwapPlanItemInput = SwapTarget & { item: WorkoutItem };

export function createWorkoutPlan({ isEquipmentDisabled, ...input }: CreatePlanInput): WorkoutPlan {
  return { setup: input.setup, workout: generateWorkout(input), isEquipmentDisabled };
}

/** All forms of an exercise share its amount, so the landing count does not change. */
function toBodyweightItem(item: WorkoutItem, exercises: readonly Exercise[]): WorkoutItem {
  const form = getExerciseForm(getExerciseById(exercises, item.exerciseId), 'bodyweight');
  return { ...item, gear: form.gear };
}

/** Returns the workout to display and play. */
export function getPlannedWorkout(plan: WorkoutPlan, exercises: readonly Exercise[]): Workout {
  if (!plan.isEquipmentDisabled) {
    return plan.workout;
  }
  const blocks = plan.workout.blocks.map((block) => ({
    ...block,
    items: block.items.map((item) => toBodyweightItem(item, exercises)),
  }));
  return { ...plan.workout, blocks };
}

/** Separates the item at `position` from the other items of its block. */
function splitBlockItems(
  workout: Workout,
  { blockType, itemIndex }: ItemPosition,
): { currentItem: WorkoutItem; otherItems: WorkoutItem[] } {
  const { items } = getBlock(workout, blockType);
  const currentItem = items[itemIndex];
  if (!currentItem) {
    throw new Error(`The ${blockType} block has no item at index ${itemIndex}.`);
  }
  return { currentItem, otherItems: items.filter((_, index) => index !== itemIndex) };
}

/**
 * Returns the current exercise without gear, if it uses any, then one item for each other exercise
 * of the lowest tier that has one within the landing limit. With `isEquipmentDisabled` every
 * candidate is bodyweight, which is valid in both states of the switch.
 */
export function listSwapCandidates(input: ListSwapCandidatesInput): WorkoutItem[] {
  const { exercises, plan, position } = input;
  const { currentItem, otherItems } = splitBlockItems(getPlannedWorkout(plan, exercises), position);
  const setup: WorkoutSetup = plan.isEquipmentDisabled
    ? { ...plan.setup, gear: ['bodyweight'] }
    : plan.setup;

  const usedIds = [currentItem, ...otherItems].map(({ exerciseId }) => exerciseId);
  const otherLandingCount = otherItems
    .map(({ exerciseId }) => countLandings(getExerciseById(exercises, exerciseId), setup))
    .reduce((sum, landingCount) => sum + landingCount, 0);
  const candidates = listCandidates(exercises, position.blockType, setup)
    .filter(({ exercise }) => !usedIds.includes(exercise.id))
    .filter(
      ({ landingCount }) => otherLandingCount + landingCount <= LANDING_LIMITS[setup.ageBand],
    );
  const replacementItems = filterToLowestTier(candidates).map(({ exercise, gearOptions }) =>
    createItem(exercise, gearOptions[0], setup),
  );

  return currentItem.gear === 'bodyweight'
    ? replacementItems
    : [toBodyweightItem(currentItem, exercises), ...replacementItems];
}

/** Replaces the item at `position`, in every round, with an `item` from `listSwapCandidates`. */
export function swapPlanItem({ plan, position, item }: SwapPlanItemInput): WorkoutPlan {
  const { blockType, itemIndex } = position;
  const { otherItems } = splitBlockItems(plan.workout, position);
  if (otherItems.some(({ exerciseId }) => exerciseId === item.exerciseId)) {
    throw new Error(`The ${blockType} block already contains exercise "${item.exerciseId}".`);
  }
  const items = [...otherItems.slice(0, itemIndex), item, ...otherItems.slice(itemIndex)];
  const blocks = plan.workout.blocks.map((block) =>
    block.type === blockType ? { ...block, items } : block,
  );
  return { ...plan, workout: { ...plan.workout, blocks } };
}

function serializePlannedItems(plan: WorkoutPlan, exercises: readonly Exercise[]): string {
  return getPlannedWorkout(plan, exercises)
    .blocks.flatMap(({ items }) => items.map(({ exerciseId, gear }) => `${exerciseId}:${gear}`))
    .join();
}

/**
 * Swaps one item for another exercise of its group, which keeps the required groups and the play
 * order. Dumbbell items are left alone, which keeps the dumbbell guarantee.
 */
function swapFirstReplaceableItem(plan: WorkoutPlan, exercises: readonly Exercise[]): WorkoutPlan {
  for (const block of plan.workout.blocks) {
    for (const [itemIndex, { exerciseId, gear }] of block.items.entries()) {
      const position = { blockType: block.type, itemIndex };
      const { group } = getExerciseById(exercises, exerciseId);
      const item = listSwapCandidates({ exercises, plan, position })
        .filter((candidate) => candidate.exerciseId !== exerciseId)
        .find((candidate) => getExerciseById(exercises, candidate.exerciseId).group === group);
      if (item && gear !== 'dumbbells') {
        return swapPlanItem({ plan, position, item });
      }
    }
  }
  return plan;
}

/** Returns a plan whose displayed items differ from `plan`'s, whatever `random` returns. */
export function regenerateWorkoutPlan({ plan, ...input }: RegeneratePlanInput): WorkoutPlan {
  const { exercises } = input;
  const nextPlan = { ...plan, workout: generateWorkout({ ...input, setup: plan.setup }) };
  const isUnchanged =
    serializePlannedItems(nextPlan, exercises) === serializePlannedItems(plan, exercises);
  return isUnchanged ? swapFirstReplaceableItem(nextPlan, exercises) : nextPlan;
}
