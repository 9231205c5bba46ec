import type { BlockType } from '@/domain/exercises/exercise';
import type { DurationMin, WorkoutSetup } from './workout';

export type WorkoutLayout = {
  rounds: number;
  /** Items in one round of each block. */
  itemCounts: Record<BlockType, number>;
};

const LAYOUTS: Record<DurationMin, WorkoutLayout> = {
  15: { rounds: 1, itemCounts: { warmup: 2, strength: 5, plyo: 3, cooldown: 2 } },
  20: { rounds: 2, itemCounts: { warmup: 3, strength: 3, plyo: 2, cooldown: 3 } },
  30: { rounds: 2, itemCounts: { warmup: 3, strength: 5, plyo: 4, cooldown: 3 } },
  45: { rounds: 3, itemCounts: { warmup: 5, strength: 5, plyo: 4, cooldown: 4 } },
};

/** The goal `faster` exchanges the strength and plyo counts. */
export function getWorkoutLayout({ durationMin, goal }: WorkoutSetup): WorkoutLayout {
  const { rounds, itemCounts } = LAYOUTS[durationMin];
  const { strength, plyo } = itemCounts;
  return {
    rounds,
    itemCounts: goal === 'faster' ? { ...itemCounts, strength: plyo, plyo: strength } : itemCounts,
  };
}
