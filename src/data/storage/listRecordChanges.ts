import type { AthleteData } from '@/domain/athlete/athleteData';
import type { Change } from './openJournaledStorage';
import { encodeRecord } from './recordCodec';
import { createRecordKey, type RecordKind } from './recordKeys';

/** Records are immutable, so a record has changed exactly when its object identity has. */
export function listRecordChanges(previous: AthleteData, next: AthleteData): Change[] {
  return [
    ...diffRecord('profile', previous.profile, next.profile),
    ...diffRecord('preferences', previous.preferences, next.preferences),
    ...diffCollection('session', previous.log.sessions, next.log.sessions),
    ...diffCollection('challenge', previous.log.challenges, next.log.challenges),
    ...diffCollection('badge', previous.log.badges, next.log.badges),
    ...diffRecord('activeWorkout', previous.activeWorkout, next.activeWorkout),
  ];
}

function diffRecord<Data>(kind: RecordKind, previous?: Data, next?: Data): Change[] {
  if (previous === next) {
    return [];
  }
  return [[createRecordKey(kind), next === undefined ? null : encodeRecord(next)]];
}

/** Removes the records that both arrays start or end with. An update leaves only a few others. */
function trimSharedRecords<Data>(previous: Data[], next: Data[]): [Data[], Data[]] {
  const maxCount = Math.min(previous.length, next.length);
  let prefixCount = 0;
  while (prefixCount < maxCount && previous[prefixCount] === next[prefixCount]) {
    prefixCount += 1;
  }
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCount &&
    previous.at(-1 - suffixCount) === next.at(-1 - suffixCount)
  ) {
    suffixCount += 1;
  }
  return [
    previous.slice(prefixCount, previous.length - suffixCount),
    next.slice(prefixCount, next.length - suffixCount),
  ];
}

function diffCollection<Data extends { id: string }>(
  kind: RecordKind,
  previous: Data[],
  next: Data[],
): Change[] {
  if (previous === next) {
    return [];
  }
  const [previousRecords, nextRecords] = trimSharedRecords(previous, next);
  const unmatchedRecords = new Map(previousRecords.map((record) => [record.id, record]));
  const changes: Change[] = [];
  for (const record of nextRecords) {
    if (unmatchedRecords.get(record.id) !== record) {
      changes.push([createRecordKey(kind, record.id), encodeRecord(record)]);
    }
    unmatchedRecords.delete(record.id);
  }
  for (const id of unmatchedRecords.keys()) {
    changes.push([createRecordKey(kind, id), null]);
  }
  return changes;
}
