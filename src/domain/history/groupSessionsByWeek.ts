import { type DateRange, getPeriodRange } from '@/domain/calendar/dateRange';
import { toWeekIndex } from '@/domain/calendar/dayIndex';
import type { LocalDate } from '@/domain/calendar/localDate';
import type { Session } from '@/domain/sessions/session';
import { sumActiveMinutes } from '@/domain/sessions/sessionMinutes';
import { sortOldestFirst } from '@/domain/sessions/sessionOrder';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import { getRestMarks, type RestReason } from '@/domain/streaks/restAdvice';
import { groupBy } from '@/domain/collections/groupBy';

export type HistoryEntry = {
  session: Session;
  restReason: RestReason | undefined;
};

export type HistoryWeek = DateRange & {
  /** 0 for the week that contains today; negative for a later week, after a clock change. */
  weeksAgo: number;
  /** Minutes really spent. */
  minutes: number;
  entries: HistoryEntry[];
};

/** Returns the ISO weeks that have sessions. Weeks and their entries are newest first. */
export function groupSessionsByWeek(log: TrainingLog, today: LocalDate): HistoryWeek[] {
  const sortedSessions = sortOldestFirst(log.sessions);
  const restMarks = getRestMarks(sortedSessions);
  const sessionsByWeek = groupBy(sortedSessions.reverse(), ({ localDate }) =>
    toWeekIndex(localDate),
  );

  return Array.from(sessionsByWeek, ([weekIndex, sessions]) => ({
    ...getPeriodRange('weekly', sessions[0].localDate),
    weeksAgo: toWeekIndex(today) - weekIndex,
    minutes: sumActiveMinutes(sessions),
    entries: sessions.map((session) => ({ session, restReason: restMarks.get(session.id) })),
  }));
}
