import { createMetricReader } from '@/domain/metrics/createMetricReader';
import type { RewardRules } from '@/domain/sessions/rewardRules';
import type { ScoredSession } from '@/domain/sessions/session';
import type { TrainingLog } from '@/domain/sessions/trainingLog';
import type { UnlockedBadge } from './badge';

/** Returns the badges that `session`, which is not in `log` yet, unlocks, in catalog order. */
export function listNewBadges(
  session: ScoredSession,
  log: TrainingLog,
  rules: RewardRules,
): UnlockedBadge[] {
  const unlockedIds = new Set(log.badges.map((badge) => badge.id));
  const readMetric = createMetricReader([...log.sessions, session]);
  return rules.badges
    .filter((badge) => !unlockedIds.has(badge.id) && readMetric(badge.metric) >= badge.threshold)
    .map((badge) => ({ id: badge.id, unlockedAt: session.endedAt, sessionId: session.id }));
}
