import { buildExercise, buildVariant } from '@test/buildExercise';
import type { Exercise } from '@/domain/exercises/exercise';
import {
  buildCatalog,
  generateTestWorkout,
  sampleBlockItems,
  sampleSelections,
  type TestOptions,
} from './workoutFixtures';

// The default setup is soccer with no gear, and its strength block has 3 items.
function buildEligible(id: string, overrides?: Partial<Exercise>) {
  return buildExercise({ id, ...overrides });
}

function buildMissingGear(id: string, overrides?: Partial<Exercise>) {
  const variants = [buildVariant('bodyweight'), buildVariant('bands')];
  return buildExercise({ id, gearRequired: ['kettlebell'], variants, ...overrides });
}

function buildOtherSport(id: string, overrides?: Partial<Exercise>) {
  return buildExercise({ id, sports: ['tennis'], variants: [buildVariant('bands')], ...overrides });
}

function sampleStrength(strengthExercises: Exercise[], setup?: TestOptions) {
  const exercises = buildCatalog('strength', strengthExercises);
  return sampleSelections('strength', { exercises, ...setup });
}

const TWO_ELIGIBLE = [buildEligible('a'), buildEligible('b')];

it('stays in tier 1 while it can fill the block', () => {
  const exercises = [
    ...TWO_ELIGIBLE,
    buildEligible('c'),
    buildMissingGear('m'),
    buildOtherSport('o'),
  ];
  expect(sampleStrength(exercises)).toEqual(['a b c']);
});

it('takes tier 2 before tier 3', () => {
  const exercises = [...TWO_ELIGIBLE, buildOtherSport('o'), buildMissingGear('m')];
  expect(sampleStrength(exercises)).toEqual(['a b m']);
});

it('takes from tier 3 only what tiers 1 and 2 leave open', () => {
  const exercises = [
    buildEligible('a'),
    buildMissingGear('m'),
    buildOtherSport('o'),
    buildOtherSport('p'),
  ];
  expect(sampleStrength(exercises)).toEqual(['a m o', 'a m p']);
});

it('falls back for a required group that the sport lacks', () => {
  const exercises = [
    ...TWO_ELIGIBLE,
    buildEligible('c', { group: 'trunk' }),
    buildOtherSport('o', { group: 'upper' }),
  ];
  expect(sampleStrength(exercises)).toEqual(['a c o', 'b c o']);
});

it('treats an exercise as tier 2 when only part of its required gear is owned', () => {
  const partlyOwned = buildMissingGear('m', { gearRequired: ['bands', 'kettlebell'] });
  const exercises = [...TWO_ELIGIBLE, buildEligible('c'), partlyOwned];
  expect(sampleStrength(exercises, { gear: ['bodyweight', 'bands'] })).toEqual(['a b c']);
});

it('gives tiers 2 and 3 no gear, even when a variant is owned', () => {
  const fallbacks = [buildMissingGear('m'), buildOtherSport('o'), buildOtherSport('p')];
  const options: TestOptions = {
    exercises: buildCatalog('strength', fallbacks),
    gear: ['bodyweight', 'bands'],
  };
  const items = sampleBlockItems('strength', options).flat();
  expect(new Set(items.map(({ gear }) => gear))).toEqual(new Set(['bodyweight']));
});

it.each([
  ['an exercise with no bodyweight variant', buildMissingGear('x', { variants: [] })],
  ['a tier 2 exercise above the age band', buildMissingGear('x', { minAgeBand: '11-13' })],
  ['a tier 3 exercise above the age band', buildOtherSport('x', { minAgeBand: '11-13' })],
  [
    'a bodyweight variant above the age band',
    buildMissingGear('x', { variants: [buildVariant('bodyweight', { minAgeBand: '11-13' })] }),
  ],
])('skips %s', (_, excluded) => {
  const exercises = [...TWO_ELIGIBLE, excluded, buildOtherSport('o')];
  expect(sampleStrength(exercises, { ageBand: '8-10' })).toEqual(['a b o']);
});

it('throws with the block type and the counts when all tiers are too small', () => {
  const exercises = buildCatalog('strength', [buildEligible('a'), buildOtherSport('o')]);
  expect(() => generateTestWorkout({ exercises })).toThrow(
    'Cannot fill the strength block: 3 exercises required, 2 available.',
  );
});

it('throws on an empty catalog', () => {
  expect(() => generateTestWorkout({ exercises: [] })).toThrow(
    'Cannot fill the warmup block: 3 exercises required, 0 available.',
  );
});
