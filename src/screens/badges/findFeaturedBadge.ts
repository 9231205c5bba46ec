import { findNearestBadge, type BadgeProgress } from '@/domain/badges/badgeProgress';
import { isPersonalBest } from './isPersonalBest';

/**
 * Returns the nearest locked badge. A personal best is featured only when no other badge is left,
 * because featuring it would push the athlete toward a longer streak or a longer workout.
 */
export function findFeaturedBadge(badges: readonly BadgeProgress[]): BadgeProgress | undefined {
  const cumulativeBadges = badges.filter((badge) => !isPersonalBest(badge));
  return findNearestBadge(cumulativeBadges) ?? findNearestBadge(badges);
}
