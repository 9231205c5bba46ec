import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChallengeProgress } from '@/domain/challenges/getChallengeProgress';
import { Icon } from '@/ui/Icon';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';

type ChallengeRowProps = {
  overline: string;
  challenge: Pick<ChallengeProgress, 'rule' | 'progress' | 'target' | 'rewardPoints'>;
};

export function ChallengeRow({ overline, challenge }: ChallengeRowProps): ReactElement {
  const { t } = useTranslation();
  const { rule, progress, target, rewardPoints: points } = challenge;

  return (
    <View
      accessible
      aria-label={t('challengeRow.label', { period: overline, rule, progress, target, points })}
      className="min-h-15 flex-row items-center gap-3 py-1.5"
    >
      {progress >= target ? (
        <View className="size-12 items-center justify-center rounded-full bg-accent">
          <Icon name="check-bold" color="onAccent" />
        </View>
      ) : (
        <ProgressRing fraction={progress / target} size={48} strokeWidth={5} color="accentText">
          <Text variant="captionStrong" allowFontScaling={false}>
            {progress}/{target}
          </Text>
        </ProgressRing>
      )}
      <View className="flex-1">
        <Text variant="overline" color="secondary">
          {overline}
        </Text>
        <Text variant="bodyStrong">{rule}</Text>
      </View>
      <Text variant="section" color="accentText">
        {t('points.gain', { points })}
      </Text>
    </View>
  );
}
