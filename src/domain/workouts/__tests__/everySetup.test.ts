import { createSeededRandom } from '@test/createSeededRandom';
import { getExercise } from '@/data/catalog/exerciseCatalog';
import {
  AGE_BANDS,
  GEAR_IDS,
  GOALS,
  SPORTS,
  type BlockType,
  type Gear,
} from '@/domain/exercises/exercise';
import { buildTimeline } from '../buildTimeline';
import { getBlock } from '../listSlots';
import { DURATIONS_MIN, type Workout } from '../workout';
import { generateTestWorkout, listIds, listItems } from './workoutFixtures';
import { WORKOUT_INVARIANTS, type WorkoutRules } from './workoutInvariants';

const random = createSeededRandom(2025);

/** No gear, all gear and two seeded subsets. */
function listGearSets(): Gear[][] {
  const drawSubset = () => GEAR_IDS.filter((gear) => gear === 'bodyweight' || random() < 0.5);
  return [['bodyweight'], [...GEAR_IDS], drawSubset(), drawSubset()];
}

const CASES = SPORTS.flatMap((sport) => AGE_BANDS.map((ageBand) => ({ sport, ageBand })))
  .flatMap((setup) => GOALS.map((goal) => ({ ...setup, goal })))
  .flatMap((setup) => DURATIONS_MIN.map((durationMin) => ({ ...setup, durationMin })))
  .flatMap((setup) => listGearSets().map((gear) => ({ ...setup, gear })))
  .map((setup, seed) => ({ setup, workout: generateTestWorkout({ ...setup, seed }) }));

function listGroups(workout: Workout, blockType: BlockType) {
  return listIds(getBlock(workout, blockType).items).map((id) => getExercise(id).group);
}

/** What holds at generation, before any swap. */
const GENERATION_RULES: WorkoutRules = {
  'opens with a raise exercise': (workout) => listGroups(workout, 'warmup')[0] === 'raise',

  'starts strength with legs, upper and trunk, as far as its items reach': (workout) =>
    listGroups(workout, 'strength')
      .slice(0, 3)
      .every((group, index) => group === ['legs', 'upper', 'trunk'][index]),

  'has a jump': (workout) => listGroups(workout, 'plyo').includes('jump'),

  'plays breathing only last': (workout) =>
    !listGroups(workout, 'cooldown').slice(0, -1).includes('breathe'),

  'has a dumbbell strength item when dumbbells are owned': (workout, setup) =>
    !setup.gear.includes('dumbbells') ||
    getBlock(workout, 'strength').items.some(({ gear }) => gear === 'dumbbells'),

  "holds only the sport's exercises": (workout, { sport }) =>
    sport === 'general' ||
    listIds(listItems(workout)).every((id) => getExercise(id).sports.includes(sport)),

  'has water breaks of 34 to 106 seconds': (workout) =>
    buildTimeline(workout)
      .filter(({ kind }) => kind === 'break')
      .every(({ durationSec }) => durationSec >= 34 && durationSec <= 106),
};

describe('for every sport, age band, goal and duration', () => {
  it.each(Object.entries({ ...WORKOUT_INVARIANTS, ...GENERATION_RULES }))(
    'the workout %s',
    (_, isSatisfied) => {
      const failures = CASES.filter(({ workout, setup }) => !isSatisfied(workout, setup));
      expect(failures.map(({ setup }) => setup)).toEqual([]);
    },
  );
});
