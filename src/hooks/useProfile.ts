import type { Profile } from '@/domain/profile/profile';
import { useAppStore } from './useAppStore';

/** For the screens after Onboarding, which the navigator mounts only while a profile exists. */
export function useProfile(): Profile {
  const profile = useAppStore((state) => state.profile);
  if (!profile) {
    throw new Error('useProfile was called without a stored profile');
  }
  return profile;
}
