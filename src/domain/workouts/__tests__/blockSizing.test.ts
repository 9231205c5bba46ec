import { getExercise } from '@/data/catalog/exerciseCatalog';
import { GOALS } from '@/domain/exercises/exercise';
import { calculateAmount } from '../blockSizing';
import { DEFAULT_SETUP, generateTestWorkout, listItems, type TestOptions } from './workoutFixtures';

function listTimings(setup: TestOptions) {
  return generateTestWorkout(setup).blocks.map(({ workSec, restSec }) => `${workSec}/${restSec}`);
}

it.each([
  ['fun', ['45/15', '45/15', '45/15', '45/15']],
  ['strength', ['45/15', '45/15', '45/15', '45/15']],
  ['faster', ['45/15', '45/15', '30/30', '45/15']],
  ['endurance', ['45/15', '60/15', '60/15', '45/15']],
])('times the blocks for the goal %s as %j', (goal, expectedTimings) => {
  expect(listTimings({ goal })).toEqual(expectedTimings);
});

it.each([
  ['squat', 'fun', 12],
  ['squat', 'faster', 12],
  ['squat', 'strength', 14],
  ['squat', 'endurance', 16],
  ['push-up', 'endurance', 11],
  ['pogo-hops', 'strength', 14],
  ['pogo-hops', 'endurance', 12],
  ['reverse-lunge', 'strength', 20],
  ['reverse-lunge', 'endurance', 22],
  ['side-plank', 'strength', 45],
  ['side-plank', 'endurance', 60],
  ['fast-feet', 'faster', 30],
])('sizes %s for the goal %s to %i', (exerciseId, goal, expectedAmount) => {
  expect(calculateAmount(getExercise(exerciseId), { ...DEFAULT_SETUP, goal })).toBe(expectedAmount);
});

describe.each(GOALS)('at ages 8-10 with the goal %s', (goal) => {
  const setup: TestOptions = { goal, ageBand: '8-10', durationMin: 45 };

  it('times every block as 34/26', () => {
    expect(listTimings(setup)).toEqual(['34/26', '34/26', '34/26', '34/26']);
  });

  it('sets every amount 25% below its base', () => {
    const items = listItems(generateTestWorkout(setup));
    const expectedAmounts = items.map(({ exerciseId }) =>
      Math.round(getExercise(exerciseId).baseAmount * 0.75),
    );
    expect(items.map(({ amount }) => amount)).toEqual(expectedAmounts);
  });
});
