import type { LocalDate } from '@/domain/calendar/localDate';
import { sumRewardPoints } from '@/domain/points/rewardPoints';
import { calculateStreak, type Streak } from '@/domain/streaks/calculateStreak';
import { listQualifyingDates } from './qualification';
import type { Session } from './session';
import { sumActiveMinutes } from './sessionMinutes';
import { findLatestSession } from './sessionOrder';
import type { TrainingLog } from './trainingLog';

export type Stats = Streak & {
  /** Session points plus challenge rewards. */
  totalPoints: number;
  sessionCount: number;
  /** Minutes really spent. */
  totalMinutes: number;
  /** Qualifying or not. It is dated after today only if every session is. */
  lastSession: Session | undefined;
  lastWorkoutDate: LocalDate | undefined;
};

export function calculateStats({ sessions, challenges }: TrainingLog, today: LocalDate): Stats {
  const sessionPoints = sessions.reduce((sum, session) => sum + session.points, 0);
  const lastSession =
    findLatestSession(sessions.filter((session) => session.localDate <= today)) ??
    findLatestSession(sessions);
  return {
    ...calculateStreak(listQualifyingDates(sessions), today),
    totalPoints: sessionPoints + sumRewardPoints(challenges),
    sessionCount: sessions.length,
    totalMinutes: sumActiveMinutes(sessions),
    lastSession,
    lastWorkoutDate: lastSession?.localDate,
  };
}
