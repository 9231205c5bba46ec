import { buildExercise, buildVariant } from '@test/buildExercise';
import { GEAR_IDS, type Exercise, type Goal } from '@/domain/exercises/exercise';
import {
  buildCatalog,
  generateTestWorkout,
  IDENTITY,
  listIds,
  sampleBlockItems,
  sampleSelections,
  type TestOptions,
} from './workoutFixtures';

describe('layout', () => {
  it.each([
    [15, 'fun', 1, [2, 5, 3, 2]],
    [20, 'fun', 2, [3, 3, 2, 3]],
    [30, 'fun', 2, [3, 5, 4, 3]],
    [45, 'fun', 3, [5, 5, 4, 4]],
    [15, 'faster', 1, [2, 3, 5, 2]],
    [20, 'faster', 2, [3, 2, 3, 3]],
    [45, 'faster', 3, [5, 4, 5, 4]],
  ])('gives %i minutes of %s %i rounds of %j items', (durationMin, goal, rounds, itemCounts) => {
    const workout = generateTestWorkout({ durationMin, goal });
    const actualCounts = workout.blocks.map(({ items }) => items.length);
    expect([workout.rounds, actualCounts]).toEqual([rounds, itemCounts]);
  });

  it('records its identity and setup', () => {
    const setup: TestOptions = { durationMin: 30, sport: 'tennis', goal: 'endurance' };
    expect(generateTestWorkout(setup)).toMatchObject({ ...IDENTITY, ...setup });
  });

  it('returns the same workout for the same seed', () => {
    expect(generateTestWorkout({ seed: 7 })).toEqual(generateTestWorkout({ seed: 7 }));
  });
});

describe('weighting', () => {
  /** The first item of a one-group block is a single draw from the whole group. */
  function measureFirstDrawRatio(goal: Goal) {
    const exercises = buildCatalog('cooldown', [
      buildExercise({ id: 'matching', group: 'stretch', goals: [goal] }),
      buildExercise({ id: 'other', group: 'stretch' }),
    ]);
    const samples = sampleBlockItems('cooldown', { exercises, goal, durationMin: 15 }, 3000);
    const matchingCount = samples.filter(([item]) => item.exerciseId === 'matching').length;
    return matchingCount / (samples.length - matchingCount);
  }

  it('draws a goal-matching exercise about twice as often as another', () => {
    expect(Math.abs(measureFirstDrawRatio('strength') - 2)).toBeLessThan(0.2);
  });

  it('draws both equally often for the goal fun', () => {
    expect(Math.abs(measureFirstDrawRatio('fun') - 1)).toBeLessThan(0.1);
  });
});

describe('gear', () => {
  function sampleGear(overrides: Partial<Exercise>, setup?: TestOptions) {
    const exercises = buildCatalog('plyo', [
      buildExercise({ id: 'subject', group: 'grounded', ...overrides }),
      buildExercise({ id: 'other', group: 'grounded' }),
    ]);
    const items = sampleBlockItems('plyo', { exercises, gear: [...GEAR_IDS], ...setup }).flat();
    return new Set(items.filter((item) => item.exerciseId === 'subject').map(({ gear }) => gear));
  }

  it('chooses at random among the owned variants', () => {
    const variants = [buildVariant('bands'), buildVariant('jump-rope'), buildVariant('kettlebell')];
    const setup: TestOptions = { gear: ['bodyweight', 'bands', 'jump-rope'] };
    expect(sampleGear({ variants }, setup)).toEqual(new Set(['bands', 'jump-rope']));
  });

  it('uses the required gear rather than a variant', () => {
    const overrides: Partial<Exercise> = {
      gearRequired: ['pull-up-bar'],
      variants: [buildVariant('bands')],
    };
    expect(sampleGear(overrides)).toEqual(new Set(['pull-up-bar']));
  });

  it('uses bodyweight when the owned variant is above the age band', () => {
    const variants = [buildVariant('bands', { minAgeBand: '14-17' })];
    expect(sampleGear({ variants }, { ageBand: '11-13' })).toEqual(new Set(['bodyweight']));
  });

  it('excludes a loaded plyo variant at ages 8-10, whatever its minimum age', () => {
    const variants = [buildVariant('medicine-ball', { isLoaded: true }), buildVariant('jump-rope')];
    expect(sampleGear({ variants }, { ageBand: '8-10' })).toEqual(new Set(['jump-rope']));
  });

  it('replaces a required load with the bodyweight variant in plyo at ages 8-10', () => {
    const overrides: Partial<Exercise> = {
      gearRequired: ['dumbbells'],
      variants: [buildVariant('bodyweight')],
    };
    expect(sampleGear(overrides, { ageBand: '8-10' })).toEqual(new Set(['bodyweight']));
  });
});

describe('the dumbbell guarantee', () => {
  const exercises = buildCatalog('strength', [
    buildExercise({ id: 'legs', group: 'legs' }),
    buildExercise({ id: 'upper', group: 'upper' }),
    buildExercise({ id: 'trunk', group: 'trunk' }),
    buildExercise({
      id: 'weighted-trunk',
      group: 'trunk',
      variants: [buildVariant('bands'), buildVariant('dumbbells')],
    }),
  ]);
  const options: TestOptions = { exercises, gear: ['bodyweight', 'bands', 'dumbbells'] };

  it('selects the only dumbbell exercise when the required groups take every item', () => {
    expect(sampleSelections('strength', options)).toEqual(['legs upper weighted-trunk']);
  });

  it('prefers dumbbells to the other variants of that exercise', () => {
    const lastGear = sampleBlockItems('strength', options).map((items) => items[2].gear);
    expect(new Set(lastGear)).toEqual(new Set(['dumbbells']));
  });

  it('takes priority over the second group in a block of two items', () => {
    const selections = sampleSelections('strength', { ...options, goal: 'faster' });
    expect(selections).toEqual(['legs weighted-trunk']);
  });
});

describe('the landing limit', () => {
  // At 14-17 the limit is 100, which is 50 reps in each of the 2 rounds.
  function buildJump(id: string, baseAmount: number, overrides?: Partial<Exercise>) {
    return buildExercise({ id, group: 'jump', baseAmount, ...overrides });
  }

  it('never draws a jump that leaves the block unfillable', () => {
    const jumps = [buildJump('long', 40), buildJump('short-a', 20), buildJump('short-b', 20)];
    const exercises = buildCatalog('plyo', jumps);
    expect(sampleSelections('plyo', { exercises })).toEqual(['short-a short-b']);
  });

  it('never draws a jump that would force an avoidable fallback', () => {
    const exercises = buildCatalog('plyo', [
      buildJump('long', 40),
      buildJump('short-a', 20),
      buildJump('short-b', 20),
      buildExercise({ id: 'other-sport', group: 'grounded', sports: ['tennis'] }),
    ]);
    expect(sampleSelections('plyo', { exercises })).toEqual(['short-a short-b']);
  });

  it('allows a total of exactly the limit', () => {
    const exercises = buildCatalog('plyo', [buildJump('a', 30), buildJump('b', 20)]);
    expect(sampleSelections('plyo', { exercises })).toEqual(['a b']);
  });

  it('falls back when the eligible jumps exceed it together', () => {
    const exercises = buildCatalog('plyo', [
      buildJump('a', 30),
      buildJump('b', 30),
      buildJump('tennis-long', 30, { sports: ['tennis'] }),
      buildJump('tennis-short', 10, { sports: ['tennis'] }),
    ]);
    expect(sampleSelections('plyo', { exercises })).toEqual(['a tennis-short', 'b tennis-short']);
  });

  it('throws when every selection exceeds it', () => {
    const exercises = buildCatalog('plyo', [buildJump('a', 30), buildJump('b', 21)]);
    expect(() => generateTestWorkout({ exercises })).toThrow(
      'Cannot fill the plyo block: 2 exercises required, 2 available, but every selection exceeds 100 landings.',
    );
  });
});

describe('play order', () => {
  it('cycles through the groups of a circuit block', () => {
    const groups = ['legs', 'legs', 'upper', 'upper', 'trunk'] as const;
    const exercises = buildCatalog(
      'strength',
      groups.map((group, index) => buildExercise({ id: `${group}-${index}`, group })),
    );
    const [items] = sampleBlockItems('strength', { exercises, durationMin: 15 }, 1);
    const playedGroups = listIds(items).map((id) => id.split('-')[0]);
    expect(playedGroups).toEqual(['legs', 'upper', 'trunk', 'legs', 'upper']);
  });
});
