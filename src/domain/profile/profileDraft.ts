import type { ProfileFields } from './profile';

export type ProfileDetails = Omit<ProfileFields, 'gear'>;

/** The profile form while it is being filled in. */
export type ProfileDraft = Partial<ProfileDetails>;

/** Returns undefined while a required field is empty. A blank nickname becomes undefined. */
export function parseProfileDraft({
  nickname,
  ageBand,
  sport,
  goal,
}: ProfileDraft): ProfileDetails | undefined {
  if (!ageBand || !sport || !goal) {
    return undefined;
  }
  return { nickname: nickname?.trim() || undefined, ageBand, sport, goal };
}
