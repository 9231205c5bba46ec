import type { MetricId } from '@/domain/metrics/metrics';

/** In display order. */
export const BADGE_CATEGORIES = ['streak', 'variety', 'intensity', 'consistency'] as const;
export type BadgeCategory = (typeof BADGE_CATEGORIES)[number];

export type BadgeTier = 'bronze' | 'silver' | 'gold';

/** A catalog entry. It unlocks when `metric`, over all qualifying sessions, reaches `threshold`. */
export type Badge = {
  id: string;
  category: BadgeCategory;
  tier: BadgeTier;
  title: string;
  /** How to unlock the badge, in the athlete's words. */
  rule: string;
  /** A Material Design Icons name in kebab case. */
  icon: string;
  metric: MetricId;
  threshold: number;
};

export type UnlockedBadge = {
  id: string;
  unlockedAt: string;
  /** The session that unlocked the badge. The badge outlives its deletion. */
  sessionId: string;
};
