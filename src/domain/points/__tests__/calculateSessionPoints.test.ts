import { calculateSessionPoints } from '../calculateSessionPoints';

const STREAK_LENGTHS = [0, 1, 2, 3, 4, 5, 6, 7];

describe('calculateSessionPoints', () => {
  it.each([
    // Minutes, completed slots, slots, and the total points at streak lengths 0 to 7.
    [15, 0, 12, [0, 0, 0, 0, 0, 0, 0, 0]],
    [15, 5, 12, [63, 63, 76, 82, 88, 95, 95, 95]],
    [15, 6, 12, [75, 75, 90, 98, 105, 113, 113, 113]],
    [15, 12, 12, [150, 150, 180, 195, 210, 225, 225, 225]],
    [20, 0, 16, [0, 0, 0, 0, 0, 0, 0, 0]],
    [20, 7, 16, [88, 88, 106, 114, 123, 132, 132, 132]],
    [20, 8, 16, [100, 100, 120, 130, 140, 150, 150, 150]],
    [20, 16, 16, [200, 200, 240, 260, 280, 300, 300, 300]],
    [30, 0, 24, [0, 0, 0, 0, 0, 0, 0, 0]],
    [30, 11, 24, [138, 138, 166, 179, 193, 207, 207, 207]],
    [30, 12, 24, [150, 150, 180, 195, 210, 225, 225, 225]],
    [30, 24, 24, [300, 300, 360, 390, 420, 450, 450, 450]],
    [45, 0, 36, [0, 0, 0, 0, 0, 0, 0, 0]],
    [45, 17, 36, [213, 213, 256, 277, 298, 320, 320, 320]],
    [45, 18, 36, [225, 225, 270, 293, 315, 338, 338, 338]],
    [45, 36, 36, [450, 450, 540, 585, 630, 675, 675, 675]],
  ])(
    'scores %i minutes with %i of %i slots',
    (durationMin, completedItems, totalItems, expected) => {
      const totals = STREAK_LENGTHS.map(
        (streakDays) =>
          calculateSessionPoints({ durationMin, completedItems, totalItems, streakDays })
            .totalPoints,
      );

      expect(totals).toEqual(expected);
    },
  );

  it('rounds the base points before it applies the bonus', () => {
    expect(
      calculateSessionPoints({ durationMin: 15, completedItems: 1, totalItems: 12, streakDays: 5 }),
    ).toEqual({ basePoints: 13, bonusPercent: 50, bonusPoints: 7, totalPoints: 20 });
  });

  it.each([
    [0, 0],
    [-1, 12],
    [13, 12],
  ])('rejects %i of %i slots', (completedItems, totalItems) => {
    expect(() =>
      calculateSessionPoints({ durationMin: 15, completedItems, totalItems, streakDays: 1 }),
    ).toThrow(`completedItems=${completedItems}, totalItems=${totalItems}`);
  });
});
