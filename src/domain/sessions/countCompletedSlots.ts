import type { SessionSlot } from './session';

export function countCompletedSlots(slots: readonly SessionSlot[]): number {
  return slots.filter((slot) => slot.isCompleted).length;
}
