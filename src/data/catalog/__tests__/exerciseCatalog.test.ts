import * as v from 'valibot';
import {
  AGE_BANDS,
  BLOCK_TYPES,
  GEAR_IDS,
  GOALS,
  SPORTS,
  UNITS,
} from '@/domain/exercises/exercise';
import { getExerciseForm, listExerciseForms } from '@/domain/exercises/exerciseForms';
import { EXERCISES, findExercise, getExercise } from '../exerciseCatalog';

const MAX_CUE_LENGTH = 28;
const GROUPS_BY_BLOCK = {
  warmup: ['raise', 'mobilise', 'activate'],
  strength: ['legs', 'upper', 'trunk'],
  plyo: ['grounded', 'jump'],
  cooldown: ['stretch', 'breathe'],
};

const textSchema = v.pipe(v.string(), v.nonEmpty());
const cueSchema = v.pipe(textSchema, v.maxLength(MAX_CUE_LENGTH));
const cuesSchema = v.pipe(v.array(cueSchema), v.length(3));
const variantSchema = v.strictObject({
  gear: v.picklist(GEAR_IDS),
  name: textSchema,
  cue: cueSchema,
  minAgeBand: v.picklist(AGE_BANDS),
  isLoaded: v.boolean(),
  animationAsset: textSchema,
  cues: v.optional(cuesSchema),
  easierOption: v.optional(textSchema),
  harderOption: v.optional(textSchema),
});
const exerciseSchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z]+(-[a-z]+)*$/)),
  name: textSchema,
  blockType: v.picklist(BLOCK_TYPES),
  group: textSchema,
  sports: v.pipe(v.array(v.picklist(SPORTS)), v.nonEmpty()),
  goals: v.pipe(v.array(v.picklist(GOALS)), v.nonEmpty()),
  gearRequired: v.array(v.picklist(GEAR_IDS)),
  variants: v.array(variantSchema),
  minAgeBand: v.picklist(AGE_BANDS),
  unit: v.picklist(UNITS),
  baseAmount: v.pipe(v.number(), v.integer(), v.minValue(1)),
  sideMode: v.picklist(['none', 'alternate', 'switch']),
  animationAsset: textSchema,
  cues: cuesSchema,
  easierOption: textSchema,
  harderOption: textSchema,
});

const FORMS = EXERCISES.flatMap(listExerciseForms);

function listNames(entries: { name: string }[]) {
  return entries.map(({ name }) => name);
}

describe('the catalog', () => {
  it('holds 38 exercises with distinct IDs', () => {
    expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(38);
  });

  it('holds 73 forms with distinct names', () => {
    expect(new Set(listNames(FORMS)).size).toBe(73);
  });

  it.each(EXERCISES)('matches the schema: $id', (exercise) => {
    expect(() => v.parse(exerciseSchema, exercise)).not.toThrow();
  });

  it('uses only the groups of each block type', () => {
    const invalid = EXERCISES.filter(
      ({ blockType, group }) => !GROUPS_BY_BLOCK[blockType].includes(group),
    );
    expect(listNames(invalid)).toEqual([]);
  });

  it('has one form at most for each exercise and gear', () => {
    const keys = FORMS.map(({ exercise, gear }) => `${exercise.id}:${gear}`);
    expect(new Set(keys).size).toBe(FORMS.length);
  });

  it('names each animation after its exercise and gear', () => {
    const expectedAssets = EXERCISES.flatMap(({ id, variants }) => [
      id,
      ...variants.map(({ gear }) => `${id}-${gear}`),
    ]);
    expect(FORMS.map(({ animationAsset }) => animationAsset)).toEqual(expectedAssets);
  });

  it('gives every exercise a bodyweight form from its own minimum age', () => {
    const invalid = EXERCISES.filter(
      (exercise) => getExerciseForm(exercise, 'bodyweight').minAgeBand !== exercise.minAgeBand,
    );
    expect(listNames(invalid)).toEqual([]);
  });

  it('counts jumps in reps', () => {
    const jumps = EXERCISES.filter(({ group }) => group === 'jump');
    expect(new Set(jumps.map(({ unit }) => unit))).toEqual(new Set(['reps']));
  });

  it('sets per-side reps to multiples of 8, which stay even at 75%', () => {
    const invalid = EXERCISES.filter(
      ({ unit, sideMode, baseAmount }) =>
        unit === 'reps' && sideMode !== 'none' && baseAmount % 8 !== 0,
    );
    expect(listNames(invalid)).toEqual([]);
  });

  it('marks a form as loaded exactly when it uses a weight or a band', () => {
    const loadedGear = ['dumbbells', 'bands', 'kettlebell', 'medicine-ball'];
    const invalid = FORMS.filter(({ gear, isLoaded }) => isLoaded !== loadedGear.includes(gear));
    expect(listNames(invalid)).toEqual([]);
  });

  it('starts kettlebell, bar and loaded plyo forms at age 11', () => {
    const invalid = FORMS.filter(({ minAgeBand }) => minAgeBand === '8-10').filter(
      ({ exercise, gear, isLoaded }) =>
        ['kettlebell', 'pull-up-bar'].includes(gear) || (isLoaded && exercise.blockType === 'plyo'),
    );
    expect(listNames(invalid)).toEqual([]);
  });

  describe.each([
    ['warmup', 6],
    ['strength', 7],
    ['plyo', 6],
    ['cooldown', 5],
  ])('the %s block', (blockType, minCount) => {
    it(`gives every sport ${minCount} or more exercises without gear at age 8`, () => {
      const exercises = EXERCISES.filter((exercise) => exercise.blockType === blockType).filter(
        ({ minAgeBand, gearRequired }) => minAgeBand === '8-10' && gearRequired.length === 0,
      );
      const counts = SPORTS.filter((sport) => sport !== 'general').map(
        (sport) => exercises.filter(({ sports }) => sports.includes(sport)).length,
      );
      expect(Math.min(...counts)).toBeGreaterThanOrEqual(minCount);
    });
  });
});

describe('getExercise', () => {
  it('returns the exercise with the ID', () => {
    expect(getExercise('glute-bridge').name).toBe('Bridge');
  });

  it('throws on an unknown ID', () => {
    expect(() => getExercise('burpee')).toThrow('Unknown exercise ID "burpee".');
  });
});

describe('findExercise', () => {
  it('returns the exercise with the ID', () => {
    expect(findExercise('glute-bridge')?.name).toBe('Bridge');
  });

  it('returns undefined for an unknown ID', () => {
    expect(findExercise('burpee')).toBeUndefined();
  });
});
