import { openRepository } from '@/data/storage/openRepository';
import { EMPTY_ATHLETE_DATA, type AthleteData } from '@/domain/athlete/athleteData';
import type { KeyValueStorage } from '@/services/services';

/** Writes `data` to an empty `storage` in the app's own format. */
export function seedStorage(storage: KeyValueStorage, data: Partial<AthleteData>): void {
  openRepository(storage).repository.write(EMPTY_ATHLETE_DATA, { ...EMPTY_ATHLETE_DATA, ...data });
}
