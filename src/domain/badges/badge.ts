export type UnlockedBadge = {
  id: string;
  unlockedAt: string;
  /** The session that unlocked the badge. The badge outlives its deletion. */
  sessionId: string;
};
