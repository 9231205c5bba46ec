import type { LocalDate } from '@/domain/calendar/localDate';
import type { ScoredSession } from './session';

type SlotCounts = Pick<ScoredSession, 'completedItems' | 'totalItems'>;

/** Only a session with at least half of its slots completed counts for streaks and rewards. */
export function isQualifying({ completedItems, totalItems }: SlotCounts): boolean {
  return completedItems * 2 >= totalItems;
}

/** Returns one date per qualifying session, so dates can repeat. */
export function listQualifyingDates(sessions: readonly ScoredSession[]): LocalDate[] {
  return sessions.filter(isQualifying).map((session) => session.localDate);
}
