import type { Exercise } from '@/domain/exercises/exercise';
import { getExerciseById } from '@/domain/exercises/getExerciseById';
import type { SessionSlot } from '@/domain/sessions/session';
import { buildTimeline, type TimelineStep } from '@/domain/workouts/buildTimeline';
import { listSlots, type Slot } from '@/domain/workouts/listSlots';
import type { ActiveWorkout, PlayerProgress } from './activeWorkout';

export type PlayerStep = {
  kind: TimelineStep['kind'];
  durationMs: number;
  slotIndex: number;
  /** The slot as planned. `progress.slots` holds the gear in use. */
  slot: Slot;
  /** True for the work step of an exercise that changes side at half time. */
  hasSideSwitch: boolean;
};

export type MirrorStatus = 'off' | 'requesting' | 'on' | 'denied' | 'failed';

export type PlayerState = {
  steps: PlayerStep[];
  progress: PlayerProgress;
  /** The monotonic time at which `progress` was measured. */
  measuredAtMs: number;
  /** Increases whenever a step starts, so that a restart of the same step is observable. */
  stepStartCount: number;
  isPaused: boolean;
  /** The monotonic time at which the app left the foreground; undefined in the foreground. */
  backgroundSinceMs: number | undefined;
  mirrorStatus: MirrorStatus;
};

type PlayerOptions = {
  activeWorkout: ActiveWorkout;
  exercises: readonly Exercise[];
  isPaused: boolean;
  nowMs: number;
};

function getElement<Element>(elements: Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`Index ${index} is outside an array of length ${elements.length}.`);
  }
  return element;
}

export function createPlayerState({
  activeWorkout: { workout, progress },
  exercises,
  isPaused,
  nowMs,
}: PlayerOptions): PlayerState {
  const slots = listSlots(workout);
  const steps = buildTimeline(workout).map(({ kind, durationSec, slotIndex }) => {
    const slot = getElement(slots, slotIndex);
    const { sideMode } = getExerciseById(exercises, slot.item.exerciseId);
    const hasSideSwitch = kind === 'work' && sideMode === 'switch';
    return { kind, durationMs: durationSec * 1000, slotIndex, slot, hasSideSwitch };
  });

  return {
    steps,
    progress,
    measuredAtMs: nowMs,
    stepStartCount: 0,
    isPaused,
    backgroundSinceMs: undefined,
    mirrorStatus: 'off',
  };
}

export function getCurrentStep({ steps, progress }: PlayerState): PlayerStep {
  return getElement(steps, progress.stepIndex);
}

export function getSessionSlot({ progress }: PlayerState, slotIndex: number): SessionSlot {
  return getElement(progress.slots, slotIndex);
}

/** Returns the work step of the slot after the current one, or undefined in the last slot. */
export function findNextWorkStep(state: PlayerState): PlayerStep | undefined {
  const { slotIndex } = getCurrentStep(state);
  return state.steps.find((step) => step.kind === 'work' && step.slotIndex > slotIndex);
}

export function isRepStep({ kind, slot }: PlayerStep): boolean {
  return kind === 'work' && slot.item.unit === 'reps';
}

export function isRunning({ isPaused, progress }: PlayerState): boolean {
  return !isPaused && !progress.hasEnded;
}
