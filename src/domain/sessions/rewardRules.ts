import type { Badge } from '@/domain/badges/badge';
import type { ChallengeTemplate } from '@/domain/challenges/challenge';

export type RewardRules = {
  badges: readonly Badge[];
  challengeTemplates: readonly ChallengeTemplate[];
};
