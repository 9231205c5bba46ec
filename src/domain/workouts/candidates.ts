import { meetsMinAge } from '@/domain/exercises/ageBands';
import type { BlockType, Exercise, Gear } from '@/domain/exercises/exercise';
import { listExerciseForms, type ExerciseForm } from '@/domain/exercises/exerciseForms';
import { matchesSport } from '@/domain/exercises/matchesSport';
import { calculateAmount } from './blockSizing';
import { countLandings } from './landingLimit';
import type { WorkoutItem, WorkoutSetup } from './workout';

/**
 * The bodyweight fallback, in order of preference:
 * 1. an eligible exercise: it matches the sport, and its required gear is owned;
 * 2. the bodyweight variant of the sport's exercise whose required gear is unusable;
 * 3. the bodyweight form of another sport's exercise.
 */
export const TIERS = [1, 2, 3] as const;
type Tier = (typeof TIERS)[number];

/** An exercise that a setup allows. The age and loaded-plyo rules are already applied. */
export type Candidate = {
  exercise: Exercise;
  tier: Tier;
  /** The equipment that the item may use. Empty means bodyweight. */
  gearOptions: Gear[];
  landingCount: number;
};

function isFormAllowed(form: ExerciseForm, { ageBand, gear }: WorkoutSetup): boolean {
  const isGearOwned = form.gear === 'bodyweight' || gear.includes(form.gear);
  const isLoadedPlyo = form.isLoaded && form.exercise.blockType === 'plyo';
  const isExcludedLoad = isLoadedPlyo && ageBand === '8-10';
  return isGearOwned && meetsMinAge(ageBand, form.minAgeBand) && !isExcludedLoad;
}

function createCandidate(exercise: Exercise, setup: WorkoutSetup): Candidate | undefined {
  const forms = listExerciseForms(exercise);
  const [baseForm] = forms;
  const allowedGear = forms.filter((form) => isFormAllowed(form, setup)).map(({ gear }) => gear);
  const landingCount = countLandings(exercise, setup);
  const isSportMatch = matchesSport(exercise, setup.sport);
  const ownsRequiredGear = exercise.gearRequired.every((gear) => setup.gear.includes(gear));

  if (isSportMatch && ownsRequiredGear && allowedGear.includes(baseForm.gear)) {
    const gearOptions =
      baseForm.gear === 'bodyweight'
        ? allowedGear.filter((gear) => gear !== 'bodyweight')
        : [baseForm.gear];
    return { exercise, tier: 1, gearOptions, landingCount };
  }
  if (allowedGear.includes('bodyweight')) {
    return { exercise, tier: isSportMatch ? 2 : 3, gearOptions: [], landingCount };
  }
  return undefined;
}

/** Returns the candidates of all tiers for one block, in catalog order. */
export function listCandidates(
  exercises: readonly Exercise[],
  blockType: BlockType,
  setup: WorkoutSetup,
): Candidate[] {
  return exercises
    .filter((exercise) => exercise.blockType === blockType)
    .filter((exercise) => meetsMinAge(setup.ageBand, exercise.minAgeBand))
    .flatMap((exercise) => createCandidate(exercise, setup) ?? []);
}

export function filterToLowestTier(candidates: Candidate[]): Candidate[] {
  const lowestTier = Math.min(...candidates.map(({ tier }) => tier));
  return candidates.filter(({ tier }) => tier === lowestTier);
}

export function createItem(
  exercise: Exercise,
  gear: Gear | undefined,
  setup: WorkoutSetup,
): WorkoutItem {
  return {
    exerciseId: exercise.id,
    gear: gear ?? 'bodyweight',
    amount: calculateAmount(exercise, setup),
    unit: exercise.unit,
  };
}
