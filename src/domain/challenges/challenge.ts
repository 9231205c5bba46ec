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
