import { buildWorkout } from '@test/buildActiveWorkout';
import { listProgressSegments } from '@/domain/player/progressSegments';
import { dispatch, playUntilSlot, startPlayer } from './playerFixtures';

it('has one segment per slot up to 24 slots', () => {
  const { slots } = startPlayer(buildWorkout({ durationMin: 30 })).progress;

  expect(listProgressSegments(slots, 0)).toHaveLength(24);
});

it('has one segment per block and round above 24 slots', () => {
  const { slots } = startPlayer(buildWorkout({ durationMin: 45 })).progress;

  const slotCounts = listProgressSegments(slots, 0).map((segment) => segment.slotCount);

  expect(slotCounts).toEqual([5, 5, 4, 5, 4, 5, 4, 4]);
});

it('leaves the segment of a skipped slot empty', () => {
  const { slots } = dispatch(playUntilSlot(1), { type: 'skip' }).progress;

  const filledCounts = listProgressSegments(slots, 2).map((segment) => segment.filledCount);

  expect(filledCounts.slice(0, 4)).toEqual([1, 0, 1, 0]);
});
