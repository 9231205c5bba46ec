import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import { removeSessionFromLog } from '@/domain/sessions/logUpdates';
import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

export function deleteSession(runtime: Runtime, sessionId: string): void {
  const { log } = runtime.store.getState();
  commitChanges(runtime, { log: removeSessionFromLog(log, sessionId, REWARD_RULES) });
}
