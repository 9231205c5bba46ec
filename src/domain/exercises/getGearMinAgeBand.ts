import { AGE_BANDS, type AgeBand, type Exercise, type Gear } from './exercise';
import { listExerciseForms } from './exerciseForms';

/** Returns the youngest age band that has any exercise with `gear`. */
export function getGearMinAgeBand(exercises: readonly Exercise[], gear: Gear): AgeBand | undefined {
  const forms = exercises.flatMap(listExerciseForms).filter((form) => form.gear === gear);
  return AGE_BANDS.find((ageBand) => forms.some((form) => form.minAgeBand === ageBand));
}
