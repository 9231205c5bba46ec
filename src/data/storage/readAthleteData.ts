import type { GenericSchema } from 'valibot';
import type { AthleteData } from '@/domain/athlete/athleteData';
import { groupBy } from '@/domain/collections/groupBy';
import { DEFAULT_PREFERENCES } from '@/domain/profile/profile';
import type { KeyValueStorage } from '@/services/services';
import { decodeRecord } from './recordCodec';
import { getRecordKind, type RecordKind } from './recordKeys';
import {
  activeWorkoutSchema,
  badgeSchema,
  challengeSchema,
  preferencesSchema,
  profileSchema,
  sessionSchema,
} from './recordSchemas';

type ReadResult = {
  data: AthleteData;
  /** The keys of damaged records, and of records in a newer format. */
  unreadableKeys: Set<string>;
};

export function readAthleteData(
  storage: Pick<KeyValueStorage, 'getKeys' | 'getString'>,
): ReadResult {
  const keysByKind = groupBy(storage.getKeys(), getRecordKind);
  const unreadableKeys = new Set<string>();

  function readRecords<Data>(kind: RecordKind, schema: GenericSchema<Data>): Data[] {
    const records: Data[] = [];
    for (const key of keysByKind.get(kind) ?? []) {
      const record = decodeRecord(schema, storage.getString(key) ?? '');
      if (record === undefined) {
        unreadableKeys.add(key);
      } else {
        records.push(record);
      }
    }
    keysByKind.delete(kind);
    return records;
  }

  const data: AthleteData = {
    profile: readRecords('profile', profileSchema)[0],
    preferences: readRecords('preferences', preferencesSchema)[0] ?? DEFAULT_PREFERENCES,
    activeWorkout: readRecords('activeWorkout', activeWorkoutSchema)[0],
    log: {
      sessions: readRecords('session', sessionSchema),
      challenges: readRecords('challenge', challengeSchema),
      badges: readRecords('badge', badgeSchema),
    },
  };

  const keysOfUnknownKinds = [...keysByKind.values()].flat();
  return { data, unreadableKeys: new Set([...unreadableKeys, ...keysOfUnknownKinds]) };
}
