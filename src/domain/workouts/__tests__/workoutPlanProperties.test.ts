import fc from 'fast-check';
import { createSeededRandom } from '@test/createSeededRandom';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import {
  AGE_BANDS,
  BLOCK_TYPES,
  GEAR_IDS,
  GOALS,
  SPORTS,
  type BlockType,
  type Gear,
} from '@/domain/exercises/exercise';
import { getBlock } from '../listSlots';
import { DURATIONS_MIN } from '../workout';
import {
  createWorkoutPlan,
  getPlannedWorkout,
  listSwapCandidates,
  regenerateWorkoutPlan,
  swapPlanItem,
  type WorkoutPlan,
} from '../workoutPlan';
import { IDENTITY, listItems } from './workoutFixtures';
import { WORKOUT_INVARIANTS } from './workoutInvariants';

type SwapEdit = { kind: 'swap'; blockType: BlockType; itemNumber: number; candidateNumber: number };
type Edit = SwapEdit | { kind: 'toggleEquipment' } | { kind: 'regenerate'; seed: number };

const PROPERTY_OPTIONS = { seed: 2025, numRuns: 500 };

function createGenerationInput(seed: number) {
  return { exercises: EXERCISES, random: createSeededRandom(seed), ...IDENTITY };
}

function applySwap(plan: WorkoutPlan, { blockType, itemNumber, candidateNumber }: SwapEdit) {
  const itemIndex = itemNumber % getBlock(plan.workout, blockType).items.length;
  const position = { blockType, itemIndex };
  const candidates = listSwapCandidates({ exercises: EXERCISES, plan, position });
  const item = candidates[candidateNumber % candidates.length];
  return item ? swapPlanItem({ plan, position, item }) : plan;
}

function applyEdit(plan: WorkoutPlan, edit: Edit) {
  switch (edit.kind) {
    case 'swap':
      return applySwap(plan, edit);
    case 'toggleEquipment':
      return { ...plan, isEquipmentDisabled: !plan.isEquipmentDisabled };
    case 'regenerate':
      return regenerateWorkoutPlan({ plan, ...createGenerationInput(edit.seed) });
  }
}

function listViolations(plan: WorkoutPlan) {
  const workout = getPlannedWorkout(plan, EXERCISES);
  const gear: Gear[] = plan.isEquipmentDisabled ? ['bodyweight'] : plan.setup.gear;
  return Object.entries(WORKOUT_INVARIANTS)
    .filter(([, isSatisfied]) => !isSatisfied(workout, { ...plan.setup, gear }))
    .map(([name]) => name);
}

const planInputArbitrary = fc.record({
  isEquipmentDisabled: fc.boolean(),
  setup: fc.record({
    durationMin: fc.constantFrom(...DURATIONS_MIN),
    sport: fc.constantFrom(...SPORTS),
    goal: fc.constantFrom(...GOALS),
    ageBand: fc.constantFrom(...AGE_BANDS),
    gear: fc.subarray(GEAR_IDS.slice(1)).map((gear): Gear[] => ['bodyweight', ...gear]),
  }),
});

const swapArbitrary = fc.record({
  kind: fc.constant('swap'),
  blockType: fc.constantFrom(...BLOCK_TYPES),
  itemNumber: fc.nat(),
  candidateNumber: fc.nat(),
});

const editArbitrary = fc.oneof(
  { weight: 12, arbitrary: swapArbitrary },
  { weight: 3, arbitrary: fc.constant({ kind: 'toggleEquipment' }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('regenerate'), seed: fc.integer() }) },
);

it('keeps every invariant through any sequence of swaps, gear switches and regenerations', () => {
  const editsArbitrary = fc.array(editArbitrary, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(planInputArbitrary, fc.integer(), editsArbitrary, (input, seed, edits) => {
      let plan = createWorkoutPlan({ ...input, ...createGenerationInput(seed) });
      for (const edit of edits) {
        plan = applyEdit(plan, edit);
        expect(listViolations(plan)).toEqual([]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('regenerates a different item list even from the same seed', () => {
  fc.assert(
    fc.property(planInputArbitrary, fc.integer(), (input, seed) => {
      const plan = createWorkoutPlan({ ...input, ...createGenerationInput(seed) });
      const nextPlan = regenerateWorkoutPlan({ plan, ...createGenerationInput(seed) });
      expect(listItems(getPlannedWorkout(nextPlan, EXERCISES))).not.toEqual(
        listItems(getPlannedWorkout(plan, EXERCISES)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
