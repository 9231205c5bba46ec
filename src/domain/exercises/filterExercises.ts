import type { BlockType, Exercise, Gear, Sport } from './exercise';
import { listExerciseForms, type ExerciseForm } from './exerciseForms';
import { matchesSport } from './matchesSport';

export type ExerciseFilter = {
  query: string;
  sport?: Sport;
  blockType?: BlockType;
  gear?: Gear;
};

/** Whitespace, the hyphen and the Unicode dashes that phone keyboards substitute for it. */
const IGNORED_CHARACTERS = /[\s\u2010-\u2015-]/g;

function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(IGNORED_CHARACTERS, '');
}

function matchesQuery(name: string, query: string): boolean {
  return normalizeSearchText(name).includes(normalizeSearchText(query));
}

function findMatchingForm(
  exercise: Exercise,
  { query, gear }: ExerciseFilter,
): ExerciseForm | undefined {
  // A variant also matches by its exercise's name: "push-up" with dumbbells finds Floor Press.
  const isExerciseMatch = matchesQuery(exercise.name, query);
  return listExerciseForms(exercise)
    .filter((form) => gear === undefined || form.gear === gear)
    .find((form) => isExerciseMatch || matchesQuery(form.name, query));
}

/** Returns one form per matching exercise: the base form if it matches, otherwise a variant. */
export function filterExercises(
  exercises: readonly Exercise[],
  filter: ExerciseFilter,
): ExerciseForm[] {
  const { sport, blockType } = filter;
  return exercises
    .filter((exercise) => sport === undefined || matchesSport(exercise, sport))
    .filter((exercise) => blockType === undefined || exercise.blockType === blockType)
    .flatMap((exercise) => findMatchingForm(exercise, filter) ?? []);
}
