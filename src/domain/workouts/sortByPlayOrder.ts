import type { BlockType, ExerciseGroup } from '@/domain/exercises/exercise';
import type { Candidate } from './candidates';
import { isCircuitBlock } from './listSlots';

const GROUP_ORDER: Record<BlockType, ExerciseGroup[]> = {
  warmup: ['raise', 'mobilise', 'activate'],
  strength: ['legs', 'upper', 'trunk'],
  plyo: ['jump', 'grounded'],
  cooldown: ['stretch', 'breathe'],
};

/**
 * Warm-up and cooldown play group by group. Circuit blocks cycle through their groups (legs,
 * upper, trunk, legs), so that one group recovers while another works.
 */
export function sortByPlayOrder(selection: Candidate[], blockType: BlockType): Candidate[] {
  function getGroupIndex({ exercise }: Candidate): number {
    return GROUP_ORDER[blockType].indexOf(exercise.group);
  }

  function getIndexInGroup(candidate: Candidate): number {
    return selection
      .filter(({ exercise }) => exercise.group === candidate.exercise.group)
      .indexOf(candidate);
  }

  return [...selection].sort((a, b) => {
    const cycleDifference = isCircuitBlock(blockType) ? getIndexInGroup(a) - getIndexInGroup(b) : 0;
    return cycleDifference || getGroupIndex(a) - getGroupIndex(b);
  });
}
