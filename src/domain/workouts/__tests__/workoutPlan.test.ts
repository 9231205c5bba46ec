import { buildExercise, buildVariant } from '@test/buildExercise';
import { createSeededRandom } from '@test/createSeededRandom';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { GEAR_IDS, type Exercise } from '@/domain/exercises/exercise';
import { getBlock } from '../listSlots';
import {
  createWorkoutPlan,
  getPlannedWorkout,
  listSwapCandidates,
  regenerateWorkoutPlan,
  swapPlanItem,
  type ItemPosition,
  type WorkoutPlan,
} from '../workoutPlan';
import {
  buildCatalog,
  DEFAULT_SETUP,
  IDENTITY,
  listIds,
  listItems,
  type TestOptions,
} from './workoutFixtures';

type PlanOptions = TestOptions & { isEquipmentDisabled?: boolean };

const FIRST_STRENGTH_ITEM: ItemPosition = { blockType: 'strength', itemIndex: 0 };

/** `random` always draws the first option, so blocks fill in catalog order. */
function createPlan({
  exercises = EXERCISES,
  isEquipmentDisabled = false,
  ...setup
}: PlanOptions = {}) {
  return createWorkoutPlan({
    exercises,
    setup: { ...DEFAULT_SETUP, gear: [...GEAR_IDS], ...setup },
    isEquipmentDisabled,
    random: () => 0,
    ...IDENTITY,
  });
}

function listPlannedItems(plan: WorkoutPlan) {
  return listItems(getPlannedWorkout(plan, EXERCISES));
}

describe('No equipment today', () => {
  it('changes only the gear of each item', () => {
    const plan = createPlan();
    const expectedItems = listPlannedItems(plan).map((item) => ({ ...item, gear: 'bodyweight' }));
    expect(listPlannedItems({ ...plan, isEquipmentDisabled: true })).toEqual(expectedItems);
  });

  it('restores the gear of a plan that was created with it on', () => {
    const plan = createPlan({ isEquipmentDisabled: true });
    expect({ ...plan, isEquipmentDisabled: false }).toEqual(createPlan());
  });

  it('keeps an item that was swapped in without gear after it is switched off', () => {
    const plan = createPlan({ isEquipmentDisabled: true });
    const position = FIRST_STRENGTH_ITEM;
    const [item] = listSwapCandidates({ exercises: EXERCISES, plan, position });
    const nextPlan = { ...swapPlanItem({ plan, position, item }), isEquipmentDisabled: false };
    expect(listPlannedItems(nextPlan)).toContainEqual({ ...item, gear: 'bodyweight' });
  });
});

describe('listSwapCandidates', () => {
  const variants = [buildVariant('bands')];
  const selected = ['a', 'b', 'c'].map((id) => buildExercise({ id, variants }));
  const eligible = buildExercise({ id: 'eligible', variants });
  const otherSport = buildExercise({ id: 'other-sport', sports: ['tennis'], variants });
  const barExercise = buildExercise({
    id: 'bar',
    gearRequired: ['pull-up-bar'],
    variants: [buildVariant('bodyweight')],
  });

  function listLabels(unselected: Exercise[], options?: PlanOptions) {
    const exercises = buildCatalog('strength', [...selected, ...unselected]);
    const plan = createPlan({ exercises, gear: ['bodyweight', 'bands'], ...options });
    const items = listSwapCandidates({ exercises, plan, position: FIRST_STRENGTH_ITEM });
    return items.map(({ exerciseId, gear }) => `${exerciseId}:${gear}`);
  }

  it('offers the same exercise without gear, then the eligible exercises not in the block', () => {
    const labels = listLabels([eligible, barExercise, otherSport]);
    expect(labels).toEqual(['a:bodyweight', 'eligible:bands']);
  });

  it('offers tier 2 when no eligible exercise is left', () => {
    expect(listLabels([barExercise, otherSport])).toEqual(['a:bodyweight', 'bar:bodyweight']);
  });

  it('offers tier 3 when tier 2 is empty too', () => {
    expect(listLabels([otherSport])).toEqual(['a:bodyweight', 'other-sport:bodyweight']);
  });

  it('offers nothing for a bodyweight item when every tier is empty', () => {
    expect(listLabels([], { gear: ['bodyweight'] })).toEqual([]);
  });

  it('treats all gear as missing while equipment is disabled', () => {
    const options = { gear: [...GEAR_IDS], isEquipmentDisabled: true };
    expect(listLabels([eligible, barExercise], options)).toEqual(['eligible:bodyweight']);
  });

  it('omits a jump that exceeds the landing limit once the replaced item is deducted', () => {
    // The limit is 50 reps in each of the 2 rounds, and the other item keeps 20 of them.
    const jumps = Object.entries({ a: 20, b: 20, fitting: 30, exceeding: 31 }).map(
      ([id, baseAmount]) => buildExercise({ id, group: 'jump', baseAmount }),
    );
    const exercises = buildCatalog('plyo', jumps);
    const plan = createPlan({ exercises });
    const position: ItemPosition = { blockType: 'plyo', itemIndex: 0 };
    expect(listIds(listSwapCandidates({ exercises, plan, position }))).toEqual(['fitting']);
  });

  it("sizes a candidate for the plan's setup", () => {
    const exercises = buildCatalog('strength', [...selected, eligible]);
    const plan = createPlan({ exercises, ageBand: '8-10' });
    const items = listSwapCandidates({ exercises, plan, position: FIRST_STRENGTH_ITEM });
    expect(items.at(-1)).toMatchObject({ exerciseId: 'eligible', amount: 9, unit: 'reps' });
  });
});

describe('swapPlanItem', () => {
  const position: ItemPosition = { blockType: 'strength', itemIndex: 1 };
  const item = { exerciseId: 'calf-raise', gear: 'bodyweight', amount: 12, unit: 'reps' };

  it('replaces only the item at the position', () => {
    const plan = createPlan();
    const [firstItem, , lastItem] = getBlock(plan.workout, 'strength').items;
    const { workout } = swapPlanItem({ plan, position, item });
    expect(getBlock(workout, 'strength').items).toEqual([firstItem, item, lastItem]);
  });

  it('leaves the previous plan unchanged, for Undo', () => {
    const plan = createPlan();
    swapPlanItem({ plan, position, item });
    expect(plan).toEqual(createPlan());
  });

  it('throws on an exercise that is elsewhere in the block', () => {
    const plan = createPlan();
    const [firstItem] = getBlock(plan.workout, 'strength').items;
    expect(() => swapPlanItem({ plan, position, item: firstItem })).toThrow(
      'The strength block already contains exercise "reverse-lunge".',
    );
  });

  it('throws on an index outside the block', () => {
    const input = { plan: createPlan(), position: { ...position, itemIndex: 3 }, item };
    expect(() => swapPlanItem(input)).toThrow('The strength block has no item at index 3.');
  });
});

describe('regenerateWorkoutPlan', () => {
  function regenerate(plan: WorkoutPlan, random: () => number) {
    const identity = { id: 'workout-2', createdAt: '2025-03-14T16:01:00.000Z' };
    return regenerateWorkoutPlan({ exercises: EXERCISES, plan, random, ...identity });
  }

  it('keeps the setup and the switch under a new ID', () => {
    const plan = createPlan({ isEquipmentDisabled: true });
    expect(regenerate(plan, createSeededRandom(1))).toMatchObject({
      setup: plan.setup,
      isEquipmentDisabled: true,
      workout: { id: 'workout-2' },
    });
  });

  it.each([false, true])(
    'changes the exercises when the draw repeats and isEquipmentDisabled is %s',
    (isEquipmentDisabled) => {
      const plan = createPlan({ isEquipmentDisabled });
      const nextPlan = regenerate(plan, () => 0);
      expect(listIds(listPlannedItems(nextPlan))).not.toEqual(listIds(listPlannedItems(plan)));
    },
  );
});
