import { buildTimeline, type TimelineStep } from '../buildTimeline';
import { generateTestWorkout, type TestOptions } from './workoutFixtures';

function listSteps(kind: TimelineStep['kind'], setup?: TestOptions) {
  return buildTimeline(generateTestWorkout(setup)).filter((step) => step.kind === kind);
}

it('opens with a 10-second countdown, then alternates work and rest', () => {
  expect(buildTimeline(generateTestWorkout()).slice(0, 4)).toEqual([
    { kind: 'countdown', durationSec: 10, slotIndex: 0 },
    { kind: 'work', durationSec: 45, slotIndex: 0 },
    { kind: 'rest', durationSec: 15, slotIndex: 1 },
    { kind: 'work', durationSec: 45, slotIndex: 1 },
  ]);
});

it('ends with the work of the last slot', () => {
  const lastStep = buildTimeline(generateTestWorkout()).at(-1);
  expect(lastStep).toEqual({ kind: 'work', durationSec: 45, slotIndex: 15 });
});

it('puts a break before the first slot of each block, in every round', () => {
  expect(listSteps('break').map(({ slotIndex }) => slotIndex)).toEqual([3, 6, 8, 11, 13]);
});

it('puts no rest beside a break', () => {
  const restIndexes = listSteps('rest').map(({ slotIndex }) => slotIndex);
  expect(restIndexes).toEqual([1, 2, 4, 5, 7, 9, 10, 12, 14, 15]);
});

it.each([
  [15, 3],
  [20, 5],
  [30, 5],
  [45, 7],
])('gives %i minutes %i breaks', (durationMin, breakCount) => {
  expect(listSteps('break', { durationMin })).toHaveLength(breakCount);
});

it('gives the remainder of the break time to the earliest breaks', () => {
  // 900 s less 10 s of countdown, 12 × 45 s of work and 8 × 15 s of rest leaves 230 s.
  const breaks = listSteps('break', { durationMin: 15 });
  expect(breaks.map(({ durationSec }) => durationSec)).toEqual([77, 77, 76]);
});
