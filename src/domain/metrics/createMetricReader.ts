import { isQualifying } from '@/domain/sessions/qualification';
import type { ScoredSession } from '@/domain/sessions/session';
import { type MetricId, METRICS } from './metrics';

export type MetricReader = (metric: MetricId) => number;

/** Measures the qualifying sessions among `sessions`. Each metric is computed once, on first use. */
export function createMetricReader(sessions: readonly ScoredSession[]): MetricReader {
  const qualifyingSessions = sessions.filter(isQualifying);
  const values: Partial<Record<MetricId, number>> = {};
  return (metric) => (values[metric] ??= METRICS[metric](qualifyingSessions));
}
