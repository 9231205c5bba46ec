import type { BlockType } from '@/domain/exercises/exercise';
import type { Block, Workout, WorkoutItem } from './workout';

/** One item in one round. */
export type Slot = {
  blockType: BlockType;
  /** Zero-based, and always 0 in warm-up and cooldown. */
  roundIndex: number;
  item: WorkoutItem;
  workSec: number;
  restSec: number;
};

/** True for the blocks that repeat in every round. */
export function isCircuitBlock(blockType: BlockType): boolean {
  return blockType === 'strength' || blockType === 'plyo';
}

export function getBlockRoundCount(workout: Pick<Workout, 'rounds'>, blockType: BlockType): number {
  return isCircuitBlock(blockType) ? workout.rounds : 1;
}

export function getBlock(workout: Workout, blockType: BlockType): Block {
  const block = workout.blocks.find(({ type }) => type === blockType);
  if (!block) {
    throw new Error(`Workout "${workout.id}" has no ${blockType} block.`);
  }
  return block;
}

function listBlockSlots(workout: Workout, blockType: BlockType, roundIndex: number): Slot[] {
  const { items, workSec, restSec } = getBlock(workout, blockType);
  return items.map((item) => ({ blockType, roundIndex, item, workSec, restSec }));
}

/** Returns the slots in play order: warm-up, strength and plyo for each round, cooldown. */
export function listSlots(workout: Workout): Slot[] {
  const roundIndexes = Array.from({ length: workout.rounds }, (_, roundIndex) => roundIndex);
  return [
    ...listBlockSlots(workout, 'warmup', 0),
    ...roundIndexes.flatMap((roundIndex) => [
      ...listBlockSlots(workout, 'strength', roundIndex),
      ...listBlockSlots(workout, 'plyo', roundIndex),
    ]),
    ...listBlockSlots(workout, 'cooldown', 0),
  ];
}
