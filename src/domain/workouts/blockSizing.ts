import type { BlockType, Exercise } from '@/domain/exercises/exercise';
import { isCircuitBlock } from './listSlots';
import type { WorkoutSetup } from './workout';

export type BlockSizing = {
  workSec: number;
  restSec: number;
  /** Multiplies an exercise's base reps. */
  repFactor: number;
};

const DEFAULT_SIZING: BlockSizing = { workSec: 45, restSec: 15, repFactor: 1 };
const AGE_8_TO_10_SIZING: BlockSizing = { workSec: 34, restSec: 26, repFactor: 0.75 };
const FASTER_PLYO_SIZING: BlockSizing = { workSec: 30, restSec: 30, repFactor: 1 };
const STRENGTH_GOAL_SIZING: BlockSizing = { ...DEFAULT_SIZING, repFactor: 1.2 };
const ENDURANCE_WORK_SEC = 60;

/** Strength reps grow with the work time, so the pace stays. Plyo reps do not: they add landings. */
function getEnduranceSizing(blockType: BlockType): BlockSizing {
  const repFactor = blockType === 'strength' ? ENDURANCE_WORK_SEC / DEFAULT_SIZING.workSec : 1;
  return { ...DEFAULT_SIZING, workSec: ENDURANCE_WORK_SEC, repFactor };
}

export function getBlockSizing(blockType: BlockType, { goal, ageBand }: WorkoutSetup): BlockSizing {
  if (ageBand === '8-10') {
    return AGE_8_TO_10_SIZING;
  }
  if (goal === 'strength') {
    return STRENGTH_GOAL_SIZING;
  }
  if (goal === 'faster' && blockType === 'plyo') {
    return FASTER_PLYO_SIZING;
  }
  if (goal === 'endurance' && isCircuitBlock(blockType)) {
    return getEnduranceSizing(blockType);
  }
  return DEFAULT_SIZING;
}

/** Returns seconds or reps, by `exercise.unit`. Per-side reps are even, so both sides get half. */
export function calculateAmount(exercise: Exercise, setup: WorkoutSetup): number {
  const { workSec, repFactor } = getBlockSizing(exercise.blockType, setup);
  if (exercise.unit === 'seconds') {
    return workSec;
  }
  const repStep = exercise.sideMode === 'none' ? 1 : 2;
  return Math.round((exercise.baseAmount * repFactor) / repStep) * repStep;
}
