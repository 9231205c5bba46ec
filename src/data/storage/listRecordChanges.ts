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

function diffCollection<Data extends { id: string }>(
  kind: RecordKind,
  previous: Data[],
  next: Data[],
): Change[] {
  if (previous === next) {
    return [];
  }
  const unmatchedRecords = new Map(previous.map((record) => [record.id, record]));
  const changes: Change[] = [];
  for (const record of next) {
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
