import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';
import { findExercise } from '@/data/catalog/exerciseCatalog';
import type { UnlockedBadge } from '@/domain/badges/badge';
import { CHALLENGE_PERIODS, type CompletedChallenge } from '@/domain/challenges/challenge';
import {
  AGE_BANDS,
  BLOCK_TYPES,
  GEAR_IDS,
  GOALS,
  SPORTS,
  UNITS,
} from '@/domain/exercises/exercise';
import { listExerciseForms } from '@/domain/exercises/exerciseForms';
import type { ActiveWorkout } from '@/domain/player/activeWorkout';
import type { Preferences, Profile } from '@/domain/profile/profile';
import { EFFORT_LEVELS, type Session } from '@/domain/sessions/session';
import { buildTimeline } from '@/domain/workouts/buildTimeline';
import { listSlots } from '@/domain/workouts/listSlots';
import { DURATIONS_MIN, type WorkoutItem } from '@/domain/workouts/workout';

const count = v.custom<number>((value) => Number.isSafeInteger(value) && Number(value) >= 0);
const milliseconds = v.pipe(v.number(), v.minValue(0));
const timestamp = v.custom<string>((value) => typeof value === 'string' && isTimestamp(value));
const localDate = v.custom<string>((value) => typeof value === 'string' && isLocalDate(value));
const gear = v.picklist(GEAR_IDS);
const blockType = v.picklist(BLOCK_TYPES);

const workoutChoices = {
  durationMin: v.picklist(DURATIONS_MIN),
  sport: v.picklist(SPORTS),
  goal: v.picklist(GOALS),
};

const slots = v.array(
  v.object({ exerciseId: v.string(), blockType, gear, isCompleted: v.boolean() }),
);

export const profileSchema: v.GenericSchema<Profile> = v.object({
  nickname: v.optional(v.string()),
  ageBand: v.picklist(AGE_BANDS),
  sport: v.picklist(SPORTS),
  goal: v.picklist(GOALS),
  gear: v.array(gear),
  safetyAcceptedAt: timestamp,
  createdAt: timestamp,
});

export const preferencesSchema: v.GenericSchema<Preferences> = v.object({
  isSoundEnabled: v.boolean(),
});

export const sessionSchema: v.GenericSchema<Session> = v.object({
  id: v.string(),
  workoutId: v.string(),
  startedAt: timestamp,
  endedAt: timestamp,
  localDate,
  ...workoutChoices,
  activeSec: count,
  slots,
  mirrorUsed: v.boolean(),
  status: v.picklist(['completed', 'partial']),
  completedItems: count,
  totalItems: count,
  streakDays: count,
  basePoints: count,
  bonusPercent: count,
  points: count,
  effort: v.picklist(EFFORT_LEVELS),
  note: v.optional(v.string()),
});

export const challengeSchema: v.GenericSchema<CompletedChallenge> = v.object({
  id: v.string(),
  period: v.picklist(CHALLENGE_PERIODS),
  periodKey: v.string(),
  templateId: v.string(),
  target: count,
  progress: count,
  completedAt: timestamp,
  sessionId: v.string(),
});

export const badgeSchema: v.GenericSchema<UnlockedBadge> = v.object({
  id: v.string(),
  unlockedAt: timestamp,
  sessionId: v.string(),
});

const workout = v.object({
  id: v.string(),
  createdAt: timestamp,
  ...workoutChoices,
  rounds: count,
  blocks: v.array(
    v.object({
      type: blockType,
      items: v.array(
        v.object({ exerciseId: v.string(), gear, amount: count, unit: v.picklist(UNITS) }),
      ),
      workSec: count,
      restSec: count,
    }),
  ),
});

export const activeWorkoutSchema: v.GenericSchema<ActiveWorkout> = v.pipe(
  v.object({
    sessionId: v.string(),
    workout,
    startedAt: timestamp,
    localDate,
    updatedAt: timestamp,
    progress: v.object({
      stepIndex: count,
      stepElapsedMs: milliseconds,
      activeMs: milliseconds,
      slots,
      mirrorUsed: v.boolean(),
      hasEnded: v.boolean(),
    }),
  }),
  v.check(isPlayable),
);

function isTimestamp(value: string): boolean {
  return !Number.isNaN(Date.parse(value));
}

function isLocalDate(value: string): boolean {
  const match = /^(\d{4})-(\d\d)-(\d\d)$/.exec(value);
  return match !== null && isExists(Number(match[1]), Number(match[2]) - 1, Number(match[3]));
}

function isInCatalog(item: Pick<WorkoutItem, 'exerciseId' | 'gear'>): boolean {
  const exercise = findExercise(item.exerciseId);
  return (
    exercise !== undefined && listExerciseForms(exercise).some((form) => form.gear === item.gear)
  );
}

/** Player indexes the timeline, the slots and the catalog with these values. */
function isPlayable({ workout, progress }: ActiveWorkout): boolean {
  return (
    progress.stepIndex < buildTimeline(workout).length &&
    progress.slots.length === listSlots(workout).length &&
    progress.slots.every(isInCatalog)
  );
}
