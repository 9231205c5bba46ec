import type { MetricId } from '@/domain/metrics/metrics';

export const CHALLENGE_PERIODS = ['daily', 'weekly'] as const;
export type ChallengePeriod = (typeof CHALLENGE_PERIODS)[number];

/** One period's challenge. A period has exactly one, so `id` equals `periodKey`. */
export type Challenge = {
  id: string;
  period: ChallengePeriod;
  periodKey: string;
  templateId: string;
  target: number;
  progress: number;
};

export type CompletedChallenge = Challenge & {
  completedAt: string;
  /** The session with which `progress` reached `target`. */
  sessionId: string;
};

/** A catalog entry. It is met when `metric`, over a period's qualifying sessions, reaches `target`. */
export type ChallengeTemplate = {
  id: string;
  period: ChallengePeriod;
  title: string;
  /** What to do, in the athlete's words. */
  rule: string;
  metric: MetricId;
  target: number;
};
