export type RecordKind =
  'profile' | 'preferences' | 'activeWorkout' | 'session' | 'challenge' | 'badge' | 'journal';

const SEPARATOR = ':';

/** `id` is empty for the kinds that have a single record. */
export function createRecordKey(kind: RecordKind, id = ''): string {
  return kind + SEPARATOR + id;
}

export function getRecordKind(key: string): string {
  return key.slice(0, key.indexOf(SEPARATOR));
}

/** An unreadable value is never overwritten: its replacement goes under `key` plus a suffix. */
export function findWritableKey(key: string, isUnreadable: (key: string) => boolean): string {
  return isUnreadable(key) ? findWritableKey(`${key}+`, isUnreadable) : key;
}
