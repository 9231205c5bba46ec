import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { filterExercises, type ExerciseFilter } from '../filterExercises';

function listMatchingNames(filter: Partial<ExerciseFilter>) {
  return filterExercises(EXERCISES, { query: '', ...filter }).map(({ name }) => name);
}

it('returns every base form without a filter', () => {
  expect(listMatchingNames({})).toEqual(EXERCISES.map(({ name }) => name));
});

it.each(['push-up', 'PUSH UP', ' pushup ', 'push\u2013up'])('finds Push-Up with "%s"', (query) => {
  expect(listMatchingNames({ query })).toEqual(['Push-Up']);
});

it('returns the variant whose name matches', () => {
  expect(listMatchingNames({ query: 'floor press' })).toEqual(['Floor Press']);
});

it('returns only the base form when it matches along with its variants', () => {
  expect(listMatchingNames({ query: 'squat' })).toEqual(['Squat']);
});

it("finds a gear's variant by its exercise's name", () => {
  expect(listMatchingNames({ query: 'push-up', gear: 'dumbbells' })).toEqual(['Floor Press']);
});

it('requires a matching variant name to have the filtered gear', () => {
  expect(listMatchingNames({ query: 'goblet', gear: 'bands' })).toEqual([]);
});

it('returns the bodyweight variant of an exercise that requires gear', () => {
  expect(listMatchingNames({ gear: 'bodyweight' })).toContain('Slow Floor Pull-Down');
});

it('matches every exercise for the general athlete', () => {
  expect(listMatchingNames({ sport: 'general' })).toHaveLength(38);
});

it('combines sport, block type and gear', () => {
  const filter = { sport: 'swimming', blockType: 'plyo', gear: 'jump-rope' } as const;
  expect(listMatchingNames(filter)).toEqual(['Rope Hops']);
});

it('treats pattern characters in the query as text', () => {
  expect(listMatchingNames({ query: '.*(' })).toEqual([]);
});
