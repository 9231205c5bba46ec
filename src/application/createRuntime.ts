import { openRepository, type Repository } from '@/data/storage/openRepository';
import { toLocalDate } from '@/domain/calendar/localDate';
import type { Services } from '@/services/services';
import { createAppStore, type AppStore } from '@/stores/createAppStore';

/** The first parameter of every operation. */
export type Runtime = {
  services: Services;
  repository: Repository;
  store: AppStore;
};

export function createRuntime(services: Services): Runtime {
  const { repository, data, unreadableRecordCount } = openRepository(services.openStorage());
  const today = toLocalDate(services.clock.getDate());
  return { services, repository, store: createAppStore({ ...data, today, unreadableRecordCount }) };
}
