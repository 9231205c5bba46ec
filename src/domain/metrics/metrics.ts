import { toDayIndex, toWeekIndex } from '@/domain/calendar/dayIndex';
import { groupBy } from '@/domain/collections/groupBy';
import type { BlockType } from '@/domain/exercises/exercise';
import type { ScoredSession, SessionSlot } from '@/domain/sessions/session';
import { sumActiveMinutes } from '@/domain/sessions/sessionMinutes';
import { getLongestRunLength, listRuns, type Run } from '@/domain/streaks/runs';

type Sessions = readonly ScoredSession[];

const MIN_TRAINING_DAYS_PER_ACTIVE_WEEK = 2;

function isCompleted(session: ScoredSession): boolean {
  return session.status === 'completed';
}

/** A skipped slot used no equipment, whatever was planned for it. */
function usesNoEquipment(session: ScoredSession): boolean {
  return session.slots.every((slot) => !slot.isCompleted || slot.gear === 'bodyweight');
}

function hasFullBlock(session: ScoredSession, blockType: BlockType): boolean {
  return session.slots.every((slot) => slot.isCompleted || slot.blockType !== blockType);
}

function hasFullWarmupAndCooldown(session: ScoredSession): boolean {
  return hasFullBlock(session, 'warmup') && hasFullBlock(session, 'cooldown');
}

function countFullBlocks(sessions: Sessions, blockType: BlockType): number {
  return sessions.filter((session) => hasFullBlock(session, blockType)).length;
}

function countDistinct(sessions: Sessions, field: keyof ScoredSession): number {
  return new Set(sessions.map((session) => session[field])).size;
}

function listCompletedSlots(session: ScoredSession): SessionSlot[] {
  return session.slots.filter((slot) => slot.isCompleted);
}

function countCompletedBlockSlots(sessions: Sessions, blockType: BlockType): number {
  return sessions.reduce(
    (sum, session) =>
      sum + listCompletedSlots(session).filter((slot) => slot.blockType === blockType).length,
    0,
  );
}

function countDistinctExercises(sessions: Sessions): number {
  const exerciseIds = new Set<string>();
  for (const session of sessions) {
    listCompletedSlots(session).forEach((slot) => exerciseIds.add(slot.exerciseId));
  }
  return exerciseIds.size;
}

function listTrainingRuns(sessions: Sessions): Run[] {
  return listRuns(sessions.map((session) => toDayIndex(session.localDate)));
}

function listActiveWeekIndexes(sessions: Sessions): number[] {
  const dates = [...new Set(sessions.map((session) => session.localDate))];
  return [...groupBy(dates, toWeekIndex)]
    .filter(([, weekDates]) => weekDates.length >= MIN_TRAINING_DAYS_PER_ACTIVE_WEEK)
    .map(([weekIndex]) => weekIndex);
}

/**
 * The measurements that badges and challenges compare with a threshold. Each takes qualifying
 * sessions in any order. None reads `effort` or `mirrorUsed`, because neither may be rewarded.
 */
export const METRICS = {
  workoutCount: (sessions) => sessions.length,
  completedWorkoutCount: (sessions) => sessions.filter(isCompleted).length,
  noEquipmentWorkoutCount: (sessions) => sessions.filter(usesNoEquipment).length,
  fullWarmupWorkoutCount: (sessions) => countFullBlocks(sessions, 'warmup'),
  fullStrengthWorkoutCount: (sessions) => countFullBlocks(sessions, 'strength'),
  fullPlyoWorkoutCount: (sessions) => countFullBlocks(sessions, 'plyo'),
  fullCooldownWorkoutCount: (sessions) => countFullBlocks(sessions, 'cooldown'),
  warmupAndCooldownWorkoutCount: (sessions) => sessions.filter(hasFullWarmupAndCooldown).length,

  trainingDayCount: (sessions) => countDistinct(sessions, 'localDate'),
  completedWorkoutDayCount: (sessions) => countDistinct(sessions.filter(isCompleted), 'localDate'),
  warmupAndCooldownDayCount: (sessions) =>
    countDistinct(sessions.filter(hasFullWarmupAndCooldown), 'localDate'),
  /** Two runs of training days have at least one rest day between them. */
  trainingRunCount: (sessions) => listTrainingRuns(sessions).length,
  bestStreakDays: (sessions) => getLongestRunLength(listTrainingRuns(sessions)),
  activeWeekCount: (sessions) => listActiveWeekIndexes(sessions).length,
  bestActiveWeekRun: (sessions) => getLongestRunLength(listRuns(listActiveWeekIndexes(sessions))),

  sportCount: (sessions) => countDistinct(sessions, 'sport'),
  goalCount: (sessions) => countDistinct(sessions, 'goal'),
  durationCount: (sessions) => countDistinct(sessions, 'durationMin'),
  exerciseCount: countDistinctExercises,

  slotCount: (sessions) => sessions.reduce((sum, session) => sum + session.completedItems, 0),
  strengthSlotCount: (sessions) => countCompletedBlockSlots(sessions, 'strength'),
  plyoSlotCount: (sessions) => countCompletedBlockSlots(sessions, 'plyo'),
  trainingMinutes: sumActiveMinutes,
  longestCompletedWorkoutMin: (sessions) =>
    sessions
      .filter(isCompleted)
      .reduce((longest, session) => Math.max(longest, session.durationMin), 0),
} satisfies Record<string, (sessions: Sessions) => number>;

export type MetricId = keyof typeof METRICS;
