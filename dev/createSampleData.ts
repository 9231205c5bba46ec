import { buildActiveWorkout, buildWorkout } from '@test/buildActiveWorkout';
import { buildProfile } from '@test/buildProfile';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import type { AthleteData } from '@/domain/athlete/athleteData';
import type { Sport } from '@/domain/exercises/exercise';
import { toSessionDraft } from '@/domain/player/activeWorkout';
import { calculateSessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import { addSessionToLog } from '@/domain/sessions/logUpdates';
import type { Effort } from '@/domain/sessions/session';
import { EMPTY_TRAINING_LOG, type TrainingLog } from '@/domain/sessions/trainingLog';
import type { DurationMin, WorkoutSetup } from '@/domain/workouts/workout';

export const SAMPLE_NAMES = [
  'empty',
  'profile',
  'streak',
  'history',
  'small',
  'large',
  'interrupted',
  'unrated',
  'unrated-partial',
  'unrated-first',
  'unrated-short',
  'all-badges',
  'damaged',
  'unopenable',
] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

const SAMPLE_GEAR: WorkoutSetup['gear'] = ['bodyweight', 'jump-rope', 'kettlebell'];
const DURATION_CYCLE: DurationMin[] = [20, 15, 30, 20, 15, 20, 30];
const SPORT_CYCLE: Sport[] = ['soccer', 'soccer', 'soccer', 'basketball', 'soccer'];
const EFFORT_CYCLE: Effort[] = [3, 2, 4, 3, 3, 5, 2, 4];

/** Enough for every badge. Scoring against the whole log would make a large sample quadratic. */
const RECENT_SESSION_COUNT = 100;

const STREAK_DAYS_AGO = [3, 2, 1];
const HISTORY_DAYS_AGO = [51, 48, 45, 43, 38, 36, 33, 31, 29, 26, 22, 17, 15, 12, 10, 8, 5, 2, 1];

/** Returns the offsets of one workout a day, up to yesterday. */
export function listDailyOffsets(sessionCount: number): number[] {
  return Array.from({ length: sessionCount }, (_, index) => sessionCount - index);
}

/** Plays one workout on each of `daysAgoList`, in order, through the app's own rules. */
export function createSampleLog(daysAgoList: number[], now: Date): TrainingLog {
  return daysAgoList.reduce((log, daysAgo, index) => {
    const setup = {
      durationMin: DURATION_CYCLE[index % DURATION_CYCLE.length] ?? 20,
      sport: SPORT_CYCLE[index % SPORT_CYCLE.length] ?? 'soccer',
      gear: SAMPLE_GEAR,
    };
    const activeWorkout = buildActiveWorkout({
      startedAt: subDays(now, daysAgo),
      workout: buildWorkout(setup, index + 1),
      sessionId: `sample-${index}`,
      completedItems: index % 8 === 7 ? 9 : Infinity,
    });
    const draft = toSessionDraft(activeWorkout);
    const recentLog = { ...log, sessions: log.sessions.slice(-RECENT_SESSION_COUNT) };
    const outcome = calculateSessionOutcome({ draft, log: recentLog, rules: REWARD_RULES });
    const effort = EFFORT_CYCLE[index % EFFORT_CYCLE.length] ?? 3;
    const note = index % 3 === 0 ? 'The last round was tough!' : undefined;
    return addSessionToLog(log, outcome, { effort, note });
  }, EMPTY_TRAINING_LOG);
}

export function createSampleData(sample: SampleName, now: Date): Partial<AthleteData> {
  function createAthlete(daysAgoList: number[]): Partial<AthleteData> {
    const createdAt = subDays(now, daysAgoList[0] ?? 0).toISOString();
    return {
      profile: buildProfile({ gear: SAMPLE_GEAR, createdAt, safetyAcceptedAt: createdAt }),
      log: createSampleLog(daysAgoList, now),
    };
  }

  function createActive(
    completedItems: number,
    hasEnded: boolean,
    durationMin: DurationMin = 20,
  ): Partial<AthleteData> {
    const workout = buildWorkout({ durationMin, gear: SAMPLE_GEAR });
    const startedAt = subMinutes(now, durationMin);
    return { activeWorkout: buildActiveWorkout({ startedAt, workout, completedItems, hasEnded }) };
  }

  switch (sample) {
    case 'empty':
      return {};
    case 'profile':
      return createAthlete([]);
    case 'streak':
    case 'damaged':
    case 'unopenable':
      return createAthlete(STREAK_DAYS_AGO);
    case 'history':
      return createAthlete(HISTORY_DAYS_AGO);
    case 'large':
      return createAthlete(listDailyOffsets(3650));
    case 'small':
      return createAthlete(listDailyOffsets(10));
    case 'all-badges': {
      const unlockedAt = now.toISOString();
      const badges = REWARD_RULES.badges.map(({ id }) => ({ id, unlockedAt, sessionId: '' }));
      return { ...createAthlete([]), log: { ...EMPTY_TRAINING_LOG, badges } };
    }
    case 'interrupted':
      return { ...createAthlete(HISTORY_DAYS_AGO), ...createActive(7, false) };
    case 'unrated':
      return { ...createAthlete(HISTORY_DAYS_AGO), ...createActive(Infinity, true) };
    case 'unrated-partial':
      return { ...createAthlete(STREAK_DAYS_AGO), ...createActive(7, true) };
    case 'unrated-short':
      return { ...createAthlete([]), ...createActive(Infinity, true, 15) };
    case 'unrated-first':
      return { ...createAthlete([]), ...createActive(Infinity, true, 45) };
  }
}
