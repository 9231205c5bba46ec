import type { AgeBand, Exercise, ExerciseVariant, Gear } from './exercise';

/** An exercise as it is done with one piece of gear: its base form or one of its variants. */
export type ExerciseForm = {
  exercise: Exercise;
  gear: Gear;
  name: string;
  /** Three movement cues. A variant has four, because its gear cue comes first. */
  cues: string[];
  easierOption: string;
  harderOption: string;
  minAgeBand: AgeBand;
  isLoaded: boolean;
  animationAsset: string;
};

const LOADED_GEAR: Gear[] = ['dumbbells', 'bands', 'kettlebell', 'medicine-ball'];

function createBaseForm(exercise: Exercise): ExerciseForm {
  return {
    exercise,
    gear: exercise.gearRequired[0] ?? 'bodyweight',
    name: exercise.name,
    cues: exercise.cues,
    easierOption: exercise.easierOption,
    harderOption: exercise.harderOption,
    minAgeBand: exercise.minAgeBand,
    isLoaded: exercise.gearRequired.some((gear) => LOADED_GEAR.includes(gear)),
    animationAsset: exercise.animationAsset,
  };
}

function createVariantForm(exercise: Exercise, variant: ExerciseVariant): ExerciseForm {
  return {
    exercise,
    gear: variant.gear,
    name: variant.name,
    cues: [variant.cue, ...(variant.cues ?? exercise.cues)],
    easierOption: variant.easierOption ?? exercise.easierOption,
    harderOption: variant.harderOption ?? exercise.harderOption,
    minAgeBand: variant.minAgeBand,
    isLoaded: variant.isLoaded,
    animationAsset: variant.animationAsset,
  };
}

/** Returns the base form, then the variants. */
export function listExerciseForms(exercise: Exercise): [ExerciseForm, ...ExerciseForm[]] {
  return [
    createBaseForm(exercise),
    ...exercise.variants.map((variant) => createVariantForm(exercise, variant)),
  ];
}

export function getExerciseForm(exercise: Exercise, gear: Gear): ExerciseForm {
  const form = listExerciseForms(exercise).find((candidate) => candidate.gear === gear);
  if (!form) {
    throw new Error(`Exercise "${exercise.id}" has no form for gear "${gear}".`);
  }
  return form;
}
