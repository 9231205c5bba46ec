import { findBadge } from '@/data/catalog/rewardCatalog';
import type { Badge } from '@/domain/badges/badge';
import type { SessionOutcome } from '@/domain/sessions/calculateSessionOutcome';

/** The catalog entries of the badges that a session unlocked. */
export function useUnlockedBadges({ unlockedBadges }: SessionOutcome): Badge[] {
  return unlockedBadges.flatMap(({ id }) => findBadge(id) ?? []);
}
