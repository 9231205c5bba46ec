import { reviseCompletions } from '@/domain/challenges/reviseCompletions';
import type { SessionOutcome } from './calculateSessionOutcome';
import type { RewardRules } from './rewardRules';
import type { SessionRating } from './session';
import { findSession, type TrainingLog } from './trainingLog';

// Storage writes the records whose identity changed, so every update keeps unchanged records as is.

/** For a session that is already in `log`, only the rating changes: nothing is paid twice. */
export function addSessionToLog(
  log: TrainingLog,
  outcome: SessionOutcome,
  rating: SessionRating,
): TrainingLog {
  if (findSession(log, outcome.session.id)) {
    return rateSessionInLog(log, outcome.session.id, rating);
  }
  return {
    sessions: [...log.sessions, { ...outcome.session, ...rating }],
    challenges: [...log.challenges, ...outcome.completedChallenges],
    badges: [...log.badges, ...outcome.unlockedBadges],
  };
}

/** Returns `log` itself if `sessionId` is unknown or the rating is unchanged. */
export function rateSessionInLog(
  log: TrainingLog,
  sessionId: string,
  { effort, note }: SessionRating,
): TrainingLog {
  const ratedSession = findSession(log, sessionId);
  if (!ratedSession || (ratedSession.effort === effort && ratedSession.note === note)) {
    return log;
  }
  return {
    ...log,
    sessions: log.sessions.map((session) =>
      session === ratedSession ? { ...session, effort, note } : session,
    ),
  };
}

/** Badges and the points of other sessions stay. Returns `log` itself if `sessionId` is unknown. */
export function removeSessionFromLog(
  log: TrainingLog,
  sessionId: string,
  rules: RewardRules,
): TrainingLog {
  const removedSession = findSession(log, sessionId);
  if (!removedSession) {
    return log;
  }
  const remainingLog = {
    ...log,
    sessions: log.sessions.filter((session) => session !== removedSession),
  };
  return { ...remainingLog, challenges: reviseCompletions(removedSession, remainingLog, rules) };
}
