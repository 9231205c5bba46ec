import type { BlockType } from '@/domain/exercises/exercise';
import type { SessionSlot } from '@/domain/sessions/session';

/** Above this count, a segment for each slot would be too narrow to see. */
const MAX_SEGMENT_COUNT = 24;

export type ProgressSegment = {
  blockType: BlockType;
  slotCount: number;
  /** The completed slots and the current one. A skipped slot stays empty. */
  filledCount: number;
  isCurrent: boolean;
};

/** Returns one segment per slot, or per block and round in a long workout, in play order. */
export function listProgressSegments(
  slots: SessionSlot[],
  currentSlotIndex: number,
): ProgressSegment[] {
  const segments: ProgressSegment[] = [];
  slots.forEach(({ blockType, isCompleted }, slotIndex) => {
    let segment = segments.at(-1);
    if (slots.length <= MAX_SEGMENT_COUNT || segment?.blockType !== blockType) {
      segment = { blockType, slotCount: 0, filledCount: 0, isCurrent: false };
      segments.push(segment);
    }
    const isCurrent = slotIndex === currentSlotIndex;
    segment.slotCount += 1;
    segment.filledCount += Number(isCompleted || isCurrent);
    segment.isCurrent ||= isCurrent;
  });
  return segments;
}
