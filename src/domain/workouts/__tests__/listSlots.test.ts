import { getBlock, getBlockRoundCount, listSlots } from '../listSlots';
import { generateTestWorkout } from './workoutFixtures';

const workout = generateTestWorkout({ durationMin: 20, goal: 'endurance' });

it('plays warm-up, then strength and plyo in each round, then cooldown', () => {
  const labels = listSlots(workout).map((slot) => `${slot.blockType} ${slot.roundIndex}`);
  expect([...new Set(labels)]).toEqual([
    'warmup 0',
    'strength 0',
    'plyo 0',
    'strength 1',
    'plyo 1',
    'cooldown 0',
  ]);
});

it('repeats the same items in every round', () => {
  const { items } = getBlock(workout, 'plyo');
  const plyoSlots = listSlots(workout).filter(({ blockType }) => blockType === 'plyo');
  expect(plyoSlots.map(({ item }) => item)).toEqual([...items, ...items]);
});

it("gives a slot its block's timing", () => {
  expect(listSlots(workout)[3]).toMatchObject({ blockType: 'strength', workSec: 60, restSec: 15 });
});

it('counts rounds only for strength and plyo', () => {
  expect(workout.blocks.map(({ type }) => getBlockRoundCount(workout, type))).toEqual([1, 2, 2, 1]);
});

it('throws when a block is missing', () => {
  expect(() => listSlots({ ...workout, blocks: [] })).toThrow('has no warmup block');
});
