import type { AgeBand, BlockType, Gear, Goal, Sport, Unit } from '@/domain/exercises/exercise';

export const DURATIONS_MIN = [15, 20, 30, 45] as const;
export type DurationMin = (typeof DURATIONS_MIN)[number];

export type WorkoutSetup = {
  durationMin: DurationMin;
  sport: Sport;
  goal: Goal;
  ageBand: AgeBand;
  gear: Gear[];
};

export type WorkoutItem = {
  exerciseId: string;
  gear: Gear;
  amount: number;
  unit: Unit;
};

export type Block = {
  type: BlockType;
  /** The items of one round. */
  items: WorkoutItem[];
  workSec: number;
  restSec: number;
};

export type Workout = {
  id: string;
  createdAt: string;
  durationMin: DurationMin;
  sport: Sport;
  goal: Goal;
  /** Applies to the strength and plyo blocks; warm-up and cooldown play once. */
  rounds: number;
  blocks: Block[];
};
