import { getBonusPercent } from './getBonusPercent';

const POINTS_PER_MINUTE = 10;

type SessionPointsInput = {
  durationMin: number;
  completedItems: number;
  totalItems: number;
  /** The streak length, with this session counted if it qualifies. */
  streakDays: number;
};

export type SessionPoints = {
  basePoints: number;
  bonusPercent: number;
  bonusPoints: number;
  totalPoints: number;
};

/** Takes two integers, so no rounding error can move an exact half below the boundary. */
function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function calculateSessionPoints({
  durationMin,
  completedItems,
  totalItems,
  streakDays,
}: SessionPointsInput): SessionPoints {
  if (totalItems < 1 || completedItems < 0 || completedItems > totalItems) {
    throw new RangeError(
      `Expected totalItems >= 1 and 0 <= completedItems <= totalItems, received completedItems=${completedItems}, totalItems=${totalItems}.`,
    );
  }
  const maxBasePoints = durationMin * POINTS_PER_MINUTE;
  const basePoints = divideRoundingHalfUp(maxBasePoints * completedItems, totalItems);
  const bonusPercent = getBonusPercent(streakDays);
  const bonusPoints = divideRoundingHalfUp(basePoints * bonusPercent, 100);
  return { basePoints, bonusPercent, bonusPoints, totalPoints: basePoints + bonusPoints };
}
