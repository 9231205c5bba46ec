import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import type { RewardRules } from '@/domain/sessions/rewardRules';

/**
 * Returns rules under which every period has the same challenge, so that a test does not depend on
 * the rotation. Each pool holds three copies of one template, three being the minimum pool size.
 */
export function buildRewardRules(dailyId = 'show-up', weeklyId = 'threes-the-charm'): RewardRules {
  return {
    badges: REWARD_RULES.badges,
    challengeTemplates: REWARD_RULES.challengeTemplates
      .filter(({ id }) => id === dailyId || id === weeklyId)
      .flatMap((template) => [template, template, template]),
  };
}
