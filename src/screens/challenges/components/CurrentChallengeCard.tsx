import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChallengePeriod } from '@/domain/challenges/challenge';
import type { ChallengeProgress } from '@/domain/challenges/getChallengeProgress';
import { useCurrentChallenge } from '@/hooks/useCurrentChallenge';
import { HeroCard } from '@/ui/HeroCard';
import { Icon } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { ProgressRing } from '@/ui/ProgressRing';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';

type CurrentChallengeCardProps = { period: ChallengePeriod };

export function CurrentChallengeCard({ period }: CurrentChallengeCardProps): ReactElement {
  const { t } = useTranslation();
  const challenge = useCurrentChallenge(period);
  const { rule, progress, target, rewardPoints: points } = challenge;
  const isDaily = period === 'daily';
  const isCompleted = challenge.status === 'completed';
  const overline = t(`challenges.overline.${period}.${isCompleted ? 'completed' : 'active'}`);

  return (
    <HeroCard
      accessible
      aria-label={t('challengeRow.label', { period: overline, rule, progress, target, points })}
      surface={isDaily ? 'accent' : 'inverse'}
      isPadded={false}
      className="gap-2.5 px-5 pt-4 pb-5"
    >
      <View className="flex-row items-center gap-2">
        <Text variant="overline" color={isDaily ? 'primary' : 'secondary'} className="flex-1">
          {overline}
        </Text>
        <Tag
          label={t('challenges.reward', { points })}
          icon={isCompleted ? 'check-bold' : undefined}
          fill={isDaily ? 'ink' : 'control'}
          color="accent"
        />
      </View>
      {isDaily ? <DailyProgress {...challenge} /> : <WeeklyProgress {...challenge} />}
    </HeroCard>
  );
}

function DailyProgress({ rule, progress, target, status }: ChallengeProgress): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="sheetTitle" className="flex-1">
        {rule}
      </Text>
      <ProgressRing fraction={progress / target} size={68} strokeWidth={8}>
        {status === 'completed' ? (
          <Icon name="check-bold" size={32} />
        ) : (
          <Text variant={target < 10 ? 'section' : 'numeral'} allowFontScaling={false}>
            {progress}/{target}
          </Text>
        )}
      </ProgressRing>
    </View>
  );
}

function WeeklyProgress({ rule, progress, target }: ChallengeProgress): ReactElement {
  return (
    <>
      <View className="flex-row items-end gap-3">
        <Text variant="sheetTitle" className="flex-1">
          {rule}
        </Text>
        <Text variant="sheetTitle" color="accent">
          {progress}/{target}
        </Text>
      </View>
      <ProgressBar value={progress} total={target} height={12} color="accent" />
    </>
  );
}
