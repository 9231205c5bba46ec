import { useMemo } from 'react';
import { REWARD_RULES } from '@/data/catalog/rewardCatalog';
import type { ChallengePeriod } from '@/domain/challenges/challenge';
import {
  getChallengeProgress,
  type ChallengeProgress,
} from '@/domain/challenges/getChallengeProgress';
import { useAppStore } from './useAppStore';

export function useCurrentChallenge(period: ChallengePeriod): ChallengeProgress {
  const log = useAppStore((state) => state.log);
  const today = useAppStore((state) => state.today);
  return useMemo(
    () => getChallengeProgress({ period, log, rules: REWARD_RULES, today }),
    [period, log, today],
  );
}
