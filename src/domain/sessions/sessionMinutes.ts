import type { SessionDraft } from './session';

const SECONDS_PER_MINUTE = 60;

/** Returns the minutes really spent, as opposed to the chosen `durationMin`. */
export function getActiveMinutes(session: SessionDraft): number {
  return Math.round(session.activeSec / SECONDS_PER_MINUTE);
}

/** Sums the rounded minutes, so that a total equals the sum of the rows displayed below it. */
export function sumActiveMinutes(sessions: readonly SessionDraft[]): number {
  return sessions.reduce((sum, session) => sum + getActiveMinutes(session), 0);
}
