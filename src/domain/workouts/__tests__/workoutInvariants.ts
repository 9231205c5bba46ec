import { getExercise } from '@/data/catalog/exerciseCatalog';
import { getExerciseForm } from '@/domain/exercises/exerciseForms';
import { buildTimeline } from '../buildTimeline';
import { getBlock, listSlots } from '../listSlots';
import type { Workout, WorkoutItem, WorkoutSetup } from '../workout';
import { listIds, listItems } from './workoutFixtures';

export type WorkoutRules = Record<string, (workout: Workout, setup: WorkoutSetup) => boolean>;

const SLOT_COUNTS = { 15: 12, 20: 16, 30: 24, 45: 36 };
const LANDING_LIMITS = { '8-10': 60, '11-13': 80, '14-17': 100 };

function getForm({ exerciseId, gear }: WorkoutItem) {
  return getExerciseForm(getExercise(exerciseId), gear);
}

function sum(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

/** What every workout from the bundled catalog satisfies, whatever edits followed generation. */
export const WORKOUT_INVARIANTS: WorkoutRules = {
  'has the exact slot count': (workout, setup) =>
    listSlots(workout).length === SLOT_COUNTS[setup.durationMin],

  'repeats no exercise in a block': (workout) =>
    workout.blocks.every(({ items }) => new Set(listIds(items)).size === items.length),

  'keeps each exercise in its own block type': (workout) =>
    workout.blocks.every(({ type, items }) =>
      items.every((item) => getForm(item).exercise.blockType === type),
    ),

  'uses only owned gear': (workout, setup) =>
    listItems(workout).every(({ gear }) => setup.gear.includes(gear)),

  'has nothing above the age band': (workout, setup) =>
    listItems(workout)
      .map(getForm)
      .flatMap((form) => [form.minAgeBand, form.exercise.minAgeBand])
      .every((minAgeBand) => parseInt(minAgeBand, 10) <= parseInt(setup.ageBand, 10)),

  'has no loaded plyo at ages 8-10': (workout, setup) =>
    setup.ageBand !== '8-10' ||
    getBlock(workout, 'plyo').items.every((item) => !getForm(item).isLoaded),

  'stays within the landing limit': (workout, setup) => {
    const jumpSlots = listSlots(workout).filter(
      ({ item }) => getForm(item).exercise.group === 'jump',
    );
    return sum(jumpSlots.map(({ item }) => item.amount)) <= LANDING_LIMITS[setup.ageBand];
  },

  'lasts exactly the chosen minutes': (workout, setup) =>
    sum(buildTimeline(workout).map(({ durationSec }) => durationSec)) === setup.durationMin * 60,
};
