import type { SessionDraft } from './session';

function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/**
 * `localDate` comes first because travel can give a later instant an earlier date. `id` breaks
 * ties, so the result never depends on the order in which storage returns the records.
 */
function compareSessions(left: SessionDraft, right: SessionDraft): number {
  return (
    compareStrings(left.localDate, right.localDate) ||
    compareStrings(left.startedAt, right.startedAt) ||
    compareStrings(left.id, right.id)
  );
}

export function sortOldestFirst<Item extends SessionDraft>(sessions: readonly Item[]): Item[] {
  return [...sessions].sort(compareSessions);
}

export function findLatestSession<Item extends SessionDraft>(
  sessions: readonly Item[],
): Item | undefined {
  return sessions.reduce<Item | undefined>(
    (latest, session) => (latest && compareSessions(latest, session) > 0 ? latest : session),
    undefined,
  );
}
