import { BLOCK_TYPES, type BlockType, type Exercise } from '@/domain/exercises/exercise';
import { drawWeighted } from '@/domain/random/drawWeighted';
import { getBlockSizing } from './blockSizing';
import { createItem, listCandidates, type Candidate } from './candidates';
import { allowsDumbbells, selectCandidates } from './selectCandidates';
import { sortByPlayOrder } from './sortByPlayOrder';
import type { Block, Workout, WorkoutItem, WorkoutSetup } from './workout';
import { getWorkoutLayout } from './workoutLayout';

export type GenerateWorkoutInput = {
  exercises: readonly Exercise[];
  setup: WorkoutSetup;
  /** Returns a number in [0, 1). */
  random: () => number;
  id: string;
  createdAt: string;
};

/** Gives dumbbells to the first item that allows them, unless an item already uses them. */
function ensureDumbbellItem(items: WorkoutItem[], selection: Candidate[]): WorkoutItem[] {
  if (items.some(({ gear }) => gear === 'dumbbells')) {
    return items;
  }
  const exerciseId = selection.find(allowsDumbbells)?.exercise.id;
  return items.map((item) =>
    item.exerciseId === exerciseId ? { ...item, gear: 'dumbbells' } : item,
  );
}

function generateBlock(
  blockType: BlockType,
  { exercises, setup, random }: GenerateWorkoutInput,
): Block {
  const candidates = listCandidates(exercises, blockType, setup);
  const selection = selectCandidates({ candidates, blockType, setup, random });
  const items = sortByPlayOrder(selection, blockType).map(({ exercise, gearOptions }) => {
    const gear = drawWeighted(gearOptions, () => 1, random);
    return createItem(exercise, gear, setup);
  });
  const { workSec, restSec } = getBlockSizing(blockType, setup);
  return {
    type: blockType,
    items: blockType === 'strength' ? ensureDumbbellItem(items, selection) : items,
    workSec,
    restSec,
  };
}

/** Throws when `exercises` cannot fill a block, even with the bodyweight fallback. */
export function generateWorkout(input: GenerateWorkoutInput): Workout {
  const { setup, id, createdAt } = input;
  return {
    id,
    createdAt,
    durationMin: setup.durationMin,
    sport: setup.sport,
    goal: setup.goal,
    rounds: getWorkoutLayout(setup).rounds,
    blocks: BLOCK_TYPES.map((blockType) => generateBlock(blockType, input)),
  };
}
