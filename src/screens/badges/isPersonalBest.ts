import type { Badge } from '@/domain/badges/badge';
import type { MetricId } from '@/domain/metrics/metrics';

const PERSONAL_BEST_METRICS: MetricId[] = [
  'bestStreakDays',
  'bestActiveWeekRun',
  'longestCompletedWorkoutMin',
];

/** True when the progress is a record, not a running total: 3/5 does not mean "2 more". */
export function isPersonalBest(badge: Badge): boolean {
  return PERSONAL_BEST_METRICS.includes(badge.metric);
}
