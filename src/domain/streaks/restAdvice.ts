import { filterByDateRange } from '@/domain/calendar/dateRange';
import { addCalendarDays, toDayIndex } from '@/domain/calendar/dayIndex';
import type { LocalDate } from '@/domain/calendar/localDate';
import { isQualifying, listQualifyingDates } from '@/domain/sessions/qualification';
import type { Effort, Session } from '@/domain/sessions/session';
import { findLatestSession, sortOldestFirst } from '@/domain/sessions/sessionOrder';

export type RestReason = 'consecutiveDays' | 'maxEffort';

const TRAINING_DAYS_BEFORE_REST = 3;
const MAX_EFFORT: Effort = 5;

function endsLongRun(session: Session, trainingDays: ReadonlySet<number>): boolean {
  const dayIndex = toDayIndex(session.localDate);
  for (let dayOffset = 1; dayOffset < TRAINING_DAYS_BEFORE_REST; dayOffset++) {
    if (!trainingDays.has(dayIndex - dayOffset)) {
      return false;
    }
  }
  return isQualifying(session);
}

/**
 * Maps the ID of each session after which a rest day helps to the reason. When both reasons apply,
 * the result is `maxEffort`, which the streak does not already show.
 */
export function getRestMarks(sessions: readonly Session[]): Map<string, RestReason> {
  const trainingDays = new Set(listQualifyingDates(sessions).map(toDayIndex));
  const marks = new Map<string, RestReason>();
  let previousEffort: Effort | undefined;
  for (const session of sortOldestFirst(sessions)) {
    if (session.effort === MAX_EFFORT && previousEffort === MAX_EFFORT) {
      marks.set(session.id, 'maxEffort');
    } else if (endsLongRun(session, trainingDays)) {
      marks.set(session.id, 'consecutiveDays');
    }
    previousEffort = session.effort;
  }
  return marks;
}

/** The advice applies on the date of a marked session and on the next day, which is the rest day. */
export function getRestAdvice(
  sessions: readonly Session[],
  today: LocalDate,
): RestReason | undefined {
  // A mark depends only on the preceding days and the preceding session; older ones are not sorted.
  const firstDate = addCalendarDays(today, -TRAINING_DAYS_BEFORE_REST);
  const recentSessions = filterByDateRange(sessions, { firstDate, lastDate: today });
  const precedingSession = findLatestSession(
    sessions.filter((session) => session.localDate < firstDate),
  );
  const marks = getRestMarks(
    precedingSession ? [precedingSession, ...recentSessions] : recentSessions,
  );

  const yesterday = addCalendarDays(today, -1);
  const markedSession = findLatestSession(
    recentSessions.filter((session) => session.localDate >= yesterday && marks.has(session.id)),
  );
  return markedSession && marks.get(markedSession.id);
}
