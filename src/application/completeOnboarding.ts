import type { ProfileFields } from '@/domain/profile/profile';
import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

export function completeOnboarding(
  runtime: Runtime,
  fields: ProfileFields,
  safetyAcceptedAt: string,
): void {
  const createdAt = runtime.services.clock.getDate().toISOString();
  commitChanges(runtime, { profile: { ...fields, safetyAcceptedAt, createdAt } });
}
