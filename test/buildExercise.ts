import type { Exercise, ExerciseVariant, Gear } from '@/domain/exercises/exercise';

/** Builds a bodyweight soccer exercise for all ages that matches no goal. */
export function buildExercise(overrides: Partial<Exercise> & Pick<Exercise, 'id'>): Exercise {
  return {
    name: overrides.id,
    blockType: 'strength',
    group: 'legs',
    sports: ['soccer'],
    goals: [],
    gearRequired: [],
    variants: [],
    minAgeBand: '8-10',
    unit: 'reps',
    baseAmount: 12,
    sideMode: 'none',
    animationAsset: overrides.id,
    cues: ['First cue', 'Second cue', 'Third cue'],
    easierOption: 'Easier option.',
    harderOption: 'Harder option.',
    ...overrides,
  };
}

/** Builds an unloaded variant for all ages. */
export function buildVariant(
  gear: Gear,
  overrides: Partial<ExerciseVariant> = {},
): ExerciseVariant {
  return {
    gear,
    name: `${gear} variant`,
    cue: 'Gear cue',
    minAgeBand: '8-10',
    isLoaded: false,
    animationAsset: `variant-${gear}`,
    ...overrides,
  };
}
