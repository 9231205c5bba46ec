import fc from 'fast-check';
import { addCalendarDays } from '@/domain/calendar/dayIndex';
import { calculateStreak } from '../calculateStreak';

const TODAY = '2027-01-14';

function toDates(dayOffsets: number[]) {
  return dayOffsets.map((dayOffset) => addCalendarDays(TODAY, dayOffset));
}

function countBackwards(dayOffsets: number[], lastOffset: number): number {
  return dayOffsets.includes(lastOffset) ? 1 + countBackwards(dayOffsets, lastOffset - 1) : 0;
}

describe('calculateStreak', () => {
  it.each([
    ['is 0 without dates', [], 0, 0],
    ['counts a run that ends today', [-2, -1, 0], 3, 3],
    ['counts a run that ends yesterday', [-2, -1], 2, 2],
    ['resets after a missed day', [-3, -2], 0, 2],
    ['keeps an earlier, longer run as the best', [-5, -4, -3, 0], 1, 3],
    ['counts a repeated date once', [0, 0, -1, -1], 2, 2],
    ['accepts any order', [0, -2, -1], 3, 3],
    ['counts dates after today only for the best streak', [-1, 0, 1, 2], 2, 4],
    ['has no current streak when every date is after today', [1, 2], 0, 2],
  ])('%s', (_title, dayOffsets, currentStreak, bestStreak) => {
    expect(calculateStreak(toDates(dayOffsets), TODAY)).toEqual({ currentStreak, bestStreak });
  });

  it('equals a day-by-day count for any dates', () => {
    const offsetArrays = fc.array(fc.integer({ min: -12, max: 5 }), { maxLength: 25, size: 'max' });
    fc.assert(
      fc.property(offsetArrays, (offsets) => {
        expect(calculateStreak(toDates(offsets), TODAY)).toEqual({
          currentStreak: countBackwards(offsets, 0) || countBackwards(offsets, -1),
          bestStreak: Math.max(0, ...offsets.map((offset) => countBackwards(offsets, offset))),
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
