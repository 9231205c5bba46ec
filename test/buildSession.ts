import { addSeconds } from 'date-fns/addSeconds';
import { EXERCISES } from '@/data/catalog/exerciseCatalog';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { addCalendarDays, toDayIndex } from '@/domain/calendar/dayIndex';
import { type LocalDate, parseLocalDate } from '@/domain/calendar/localDate';
import { calculateSessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import { addSessionToLog } from '@/domain/sessions/logUpdates';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import { scoreSession } from '@/domain/sessions/scoreSession';
import type { Session, SessionDraft, SessionRating, SessionSlot } from '@/domain/sessions/session';
import { EMPTY_TRAINING_LOG, type TrainingLog } from '@/domain/sessions/trainingLog';
import { generateWorkout } from '@/domain/workouts/generateWorkout';
import { listSlots } from '@/domain/workouts/listSlots';
import type { WorkoutSetup } from '@/domain/workouts/workout';
import { createSeededRandom } from './createSeededRandom';

const DEFAULT_DATE = '2027-01-14';
const DEFAULT_RATING: SessionRating = { effort: 3 };

type DraftOverrides = Partial<SessionDraft & WorkoutSetup> & {
  /** Completes the first slots and skips the rest. The default is every slot. */
  completedItems?: number;
};

/** A date stands for a completed default workout on that date. */
export type LogEntry = LocalDate | (DraftOverrides & Partial<SessionRating>);

function generateSlots(setup: WorkoutSetup, seed: number, completedItems: number): SessionSlot[] {
  const random = createSeededRandom(seed);
  const workout = generateWorkout({ exercises: EXERCISES, setup, random, id: '', createdAt: '' });
  return listSlots(workout).map(({ blockType, item }, index) => ({
    exerciseId: item.exerciseId,
    blockType,
    gear: item.gear,
    isCompleted: index < completedItems,
  }));
}

/**
 * The default is a completed 15-minute bodyweight soccer workout at local noon, with the ID
 * `session-<localDate>`. The date seeds the exercises, and the time follows the completed slots.
 */
export function buildSessionDraft({
  localDate = DEFAULT_DATE,
  id = `session-${localDate}`,
  startedAt = parseLocalDate(localDate).toISOString(),
  durationMin = 15,
  sport = 'soccer',
  goal = 'strength',
  ageBand = '11-13',
  gear = ['bodyweight'],
  completedItems = Infinity,
  slots = generateSlots(
    { durationMin, sport, goal, ageBand, gear },
    toDayIndex(localDate),
    completedItems,
  ),
  ...overrides
}: DraftOverrides = {}): SessionDraft {
  const completedFraction = slots.filter((slot) => slot.isCompleted).length / slots.length;
  const activeSec = overrides.activeSec ?? Math.round(durationMin * 60 * completedFraction);
  return {
    id,
    workoutId: `workout-${id}`,
    startedAt,
    endedAt: addSeconds(startedAt, activeSec).toISOString(),
    localDate,
    durationMin,
    sport,
    goal,
    activeSec,
    slots,
    mirrorUsed: false,
    ...overrides,
  };
}

/** Scores the draft as an athlete's first session, with effort 3. */
export function buildSession({
  ageBand,
  gear,
  ...overrides
}: DraftOverrides & Partial<Session> = {}): Session {
  const draft = buildSessionDraft({ ageBand, gear, ...overrides });
  return { ...scoreSession(draft, []), ...DEFAULT_RATING, ...overrides };
}

type TrainingLogOptions = {
  /** The log to continue. The default is an empty one. */
  log?: TrainingLog;
  rules?: RewardRules;
};

/**
 * Saves `entries` in order, as the app does. The default IDs are `session-1`, `session-2` and so on.
 * The time is quadratic in the entry count: for thousands of sessions, use `buildSession`.
 */
export function buildTrainingLog(
  entries: readonly LogEntry[],
  { log: initialLog = EMPTY_TRAINING_LOG, rules = REWARD_RULES }: TrainingLogOptions = {},
): TrainingLog {
  return entries.reduce((log, entry) => {
    const {
      effort = DEFAULT_RATING.effort,
      note,
      ...overrides
    } = typeof entry === 'string' ? { localDate: entry } : entry;
    const draft = buildSessionDraft({ id: `session-${log.sessions.length + 1}`, ...overrides });
    if (log.sessions.some(({ id }) => id === draft.id)) {
      throw new Error(`Duplicate session ID "${draft.id}": pass another id in the entry.`);
    }
    return addSessionToLog(log, calculateSessionOutcome({ draft, log, rules }), { effort, note });
  }, initialLog);
}

/** Returns `count` ascending dates, `stepDays` apart. */
export function listDates(firstDate: LocalDate, count: number, stepDays = 1): LocalDate[] {
  return Array.from({ length: count }, (_, index) => addCalendarDays(firstDate, index * stepDays));
}
