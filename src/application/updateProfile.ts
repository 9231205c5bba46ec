import type { ProfileFields } from '@/domain/profile/profile';
import { commitChanges } from './commitChanges';
import type { Runtime } from './createRuntime';

export function updateProfile(runtime: Runtime, fields: Partial<ProfileFields>): void {
  const { profile } = runtime.store.getState();
  if (!profile) {
    throw new Error('updateProfile requires a stored profile');
  }
  commitChanges(runtime, { profile: { ...profile, ...fields } });
  // An earlier one-workout setup would hide the new sport and goal on Home.
  runtime.store.setState({ todaySetup: undefined });
}
