import { createMetricReader } from '@/domain/metrics/createMetricReader';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import type { Badge, UnlockedBadge } from './badge';

export type BadgeProgress = Badge & {
  /** From 0 to `threshold`. It stays at `threshold` once unlocked, whatever is deleted. */
  progress: number;
  /** Undefined while the badge is locked. */
  unlock: UnlockedBadge | undefined;
};

/** Returns every badge, in catalog order. */
export function listBadgeProgress(log: TrainingLog, rules: RewardRules): BadgeProgress[] {
  const readMetric = createMetricReader(log.sessions);
  return rules.badges.map((badge) => {
    const unlock = log.badges.find(({ id }) => id === badge.id);
    const progress = unlock ? badge.threshold : Math.min(readMetric(badge.metric), badge.threshold);
    return { ...badge, progress, unlock };
  });
}

/** Returns the locked badge with the largest completed fraction; the lower threshold wins a tie. */
export function findNearestBadge(badges: readonly BadgeProgress[]): BadgeProgress | undefined {
  return badges
    .filter((badge) => !badge.unlock)
    .sort(
      (left, right) =>
        right.progress / right.threshold - left.progress / left.threshold ||
        left.threshold - right.threshold,
    )[0];
}
