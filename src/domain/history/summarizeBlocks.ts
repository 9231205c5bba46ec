import type { BlockType, Gear } from '@/domain/exercises/exercise';
import { countCompletedSlots } from '@/domain/sessions/countCompletedSlots';
import type { SessionSlot } from '@/domain/sessions/session';
import { groupBy } from '@/domain/collections/groupBy';

type SlotCounts = {
  completedCount: number;
  plannedCount: number;
};

export type ExerciseSummary = SlotCounts & {
  exerciseId: string;
  gear: Gear;
};

export type BlockSummary = SlotCounts & {
  blockType: BlockType;
  rounds: number;
  /** An exercise whose gear was dropped between rounds has one entry for each gear. */
  exercises: ExerciseSummary[];
};

function countSlots(slots: readonly SessionSlot[]): SlotCounts {
  return {
    completedCount: countCompletedSlots(slots),
    plannedCount: slots.length,
  };
}

function summarizeExercises(blockSlots: readonly SessionSlot[]): ExerciseSummary[] {
  const slotsByForm = groupBy(blockSlots, (slot) => `${slot.exerciseId}/${slot.gear}`);
  return Array.from(slotsByForm.values(), (slots) => ({
    exerciseId: slots[0].exerciseId,
    gear: slots[0].gear,
    ...countSlots(slots),
  }));
}

/** Returns the blocks and their exercises in the order in which they were first played. */
export function summarizeBlocks(slots: readonly SessionSlot[]): BlockSummary[] {
  const slotsByBlock = groupBy(slots, (slot) => slot.blockType);
  return Array.from(slotsByBlock, ([blockType, blockSlots]) => ({
    blockType,
    // An exercise occurs once in each round of its block.
    rounds: blockSlots.filter((slot) => slot.exerciseId === blockSlots[0].exerciseId).length,
    exercises: summarizeExercises(blockSlots),
    ...countSlots(blockSlots),
  }));
}
