import { EMPTY_ATHLETE_DATA } from '@/domain/athlete/athleteData';
import type { Runtime } from './createRuntime';

/** Returns false when storage could not be cleared; the app then keeps showing what it holds. */
export function eraseAllData({ repository, services, store }: Runtime): boolean {
  if (repository.erase() === 'failed') {
    return false;
  }
  services.sharing.deleteCapturedImages();
  store.setState({
    ...EMPTY_ATHLETE_DATA,
    todaySetup: undefined,
    unreadableRecordCount: 0,
    writeFailure: undefined,
  });
  return true;
}
