import type { Badge } from '@/domain/badges/badge';
import type { ChallengeTemplate } from '@/domain/challenges/challenge';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import badgesJson from './badges.json';
import challengeTemplatesJson from './challengeTemplates.json';

/** A JSON import widens enum values to `string`; rewardCatalog.test.ts validates them. */
export const REWARD_RULES: RewardRules = {
  badges: badgesJson as Badge[],
  challengeTemplates: challengeTemplatesJson as ChallengeTemplate[],
};

/** For IDs in stored records, which can name a badge that the catalog no longer has. */
export function findBadge(id: string): Badge | undefined {
  return REWARD_RULES.badges.find((badge) => badge.id === id);
}

/** For IDs in stored records, which can name a template that the catalog no longer has. */
export function findChallengeTemplate(id: string): ChallengeTemplate | undefined {
  return REWARD_RULES.challengeTemplates.find((template) => template.id === id);
}
