import { createSeededRandom } from '@test/createSeededRandom';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import type { BlockType, Exercise } from '@/domain/exercises/exercise';
import { generateWorkout } from '../generateWorkout';
import { getBlock } from '../listSlots';
import type { Workout, WorkoutItem, WorkoutSetup } from '../workout';

/** Overrides of the default setup, catalog and seed. */
export type TestOptions = Partial<WorkoutSetup> & { exercises?: Exercise[]; seed?: number };

export const IDENTITY = { id: 'workout-1', createdAt: '2025-03-14T16:00:00.000Z' };

/** 20 minutes has 2 rounds of 3 strength and 2 plyo items, and 3 items in the other blocks. */
export const DEFAULT_SETUP: WorkoutSetup = {
  durationMin: 20,
  sport: 'soccer',
  goal: 'fun',
  ageBand: '14-17',
  gear: ['bodyweight'],
};

export function generateTestWorkout({
  exercises = EXERCISES,
  seed = 1,
  ...setup
}: TestOptions = {}) {
  return generateWorkout({
    exercises,
    setup: { ...DEFAULT_SETUP, ...setup },
    random: createSeededRandom(seed),
    ...IDENTITY,
  });
}

/** Returns one block's items from each of `seedCount` workouts. */
export function sampleBlockItems(blockType: BlockType, options: TestOptions, seedCount = 100) {
  return Array.from(
    { length: seedCount },
    (_, seed) => getBlock(generateTestWorkout({ ...options, seed }), blockType).items,
  );
}

/** Returns the distinct exercise selections of a block, each as sorted, space-separated IDs. */
export function sampleSelections(blockType: BlockType, options: TestOptions) {
  const selections = sampleBlockItems(blockType, options).map((items) =>
    listIds(items).sort().join(' '),
  );
  return [...new Set(selections)].sort();
}

/** Returns the bundled catalog with the exercises of one block type replaced. */
export function buildCatalog(blockType: BlockType, exercises: Exercise[]) {
  return [
    ...EXERCISES.filter((exercise) => exercise.blockType !== blockType),
    ...exercises.map((exercise) => ({ ...exercise, blockType })),
  ];
}

export function listIds(items: WorkoutItem[]) {
  return items.map(({ exerciseId }) => exerciseId);
}

export function listItems(workout: Workout) {
  return workout.blocks.flatMap(({ items }) => items);
}
