import { toLocalDate, type LocalDate } from '@/domain/calendar/localDate';
import type { SessionDraft, SessionSlot } from '@/domain/sessions/session';
import { listSlots } from '@/domain/workouts/listSlots';
import type { Workout } from '@/domain/workouts/workout';

/** The part of the player's state that survives the end of the process. */
export type PlayerProgress = {
  /** An index into the workout's timeline. */
  stepIndex: number;
  stepElapsedMs: number;
  /** Time played so far, pauses excluded. */
  activeMs: number;
  slots: SessionSlot[];
  mirrorUsed: boolean;
  /** True once the timeline has run out or the athlete has ended the workout. */
  hasEnded: boolean;
};

/** A workout from Start until its session is saved or it is discarded. */
export type ActiveWorkout = {
  sessionId: string;
  workout: Workout;
  startedAt: string;
  localDate: LocalDate;
  /** The last time that Player reported progress. */
  updatedAt: string;
  progress: PlayerProgress;
};

export function createActiveWorkout(workout: Workout, sessionId: string, now: Date): ActiveWorkout {
  const slots = listSlots(workout).map(({ blockType, item }) => ({
    exerciseId: item.exerciseId,
    blockType,
    gear: item.gear,
    isCompleted: false,
  }));

  return {
    sessionId,
    workout,
    startedAt: now.toISOString(),
    localDate: toLocalDate(now),
    updatedAt: now.toISOString(),
    progress: {
      stepIndex: 0,
      stepElapsedMs: 0,
      activeMs: 0,
      slots,
      mirrorUsed: false,
      hasEnded: false,
    },
  };
}

export function toSessionDraft(activeWorkout: ActiveWorkout): SessionDraft {
  const { sessionId, workout, startedAt, localDate, updatedAt, progress } = activeWorkout;
  return {
    id: sessionId,
    workoutId: workout.id,
    startedAt,
    endedAt: updatedAt,
    localDate,
    durationMin: workout.durationMin,
    sport: workout.sport,
    goal: workout.goal,
    activeSec: Math.round(progress.activeMs / 1000),
    slots: progress.slots,
    mirrorUsed: progress.mirrorUsed,
  };
}
