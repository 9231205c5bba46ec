import { listSlots, type Slot } from './listSlots';
import type { Workout } from './workout';

export type TimelineStep = {
  kind: 'countdown' | 'work' | 'rest' | 'break';
  durationSec: number;
  /** Index into `listSlots(workout)`: the slot played in a work step, otherwise the next slot. */
  slotIndex: number;
};

const COUNTDOWN_SEC = 10;
const SECONDS_PER_MINUTE = 60;

/** Returns the step before a slot's work. A break has no duration until all steps are known. */
function createLeadInStep(
  slot: Slot,
  previousSlot: Slot | undefined,
  slotIndex: number,
): TimelineStep {
  if (!previousSlot) {
    return { kind: 'countdown', durationSec: COUNTDOWN_SEC, slotIndex };
  }
  if (previousSlot.blockType === slot.blockType) {
    return { kind: 'rest', durationSec: previousSlot.restSec, slotIndex };
  }
  return { kind: 'break', durationSec: 0, slotIndex };
}

/** Divides the unused part of `totalSec` among the breaks; the earliest take the remainder. */
function distributeBreakTime(steps: TimelineStep[], totalSec: number): TimelineStep[] {
  const breaks = steps.filter((step) => step.kind === 'break');
  const unusedSec = totalSec - steps.reduce((sum, step) => sum + step.durationSec, 0);
  const shareSec = Math.floor(unusedSec / breaks.length);
  const remainderSec = unusedSec % breaks.length;

  return steps.map((step) => {
    if (step.kind !== 'break') {
      return step;
    }
    const extraSec = breaks.indexOf(step) < remainderSec ? 1 : 0;
    return { ...step, durationSec: shareSec + extraSec };
  });
}

/** Returns the steps that Player runs. They last exactly `workout.durationMin`. */
export function buildTimeline(workout: Workout): TimelineStep[] {
  const slots = listSlots(workout);
  const steps = slots.flatMap((slot, slotIndex): TimelineStep[] => [
    createLeadInStep(slot, slots[slotIndex - 1], slotIndex),
    { kind: 'work', durationSec: slot.workSec, slotIndex },
  ]);
  return distributeBreakTime(steps, workout.durationMin * SECONDS_PER_MINUTE);
}
