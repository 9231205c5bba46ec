import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChallengeProgress } from '@/domain/challenges/getChallengeProgress';
import { useDateFormat } from '@/hooks/useDateFormat';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

/** Larger result text would leave the rule no room on a narrow phone. */
const MAX_RESULT_FONT_SCALE = 1.2;

const RESULT_STYLES = {
  completed: { icon: 'check-bold', fill: 'accent', iconColor: 'onAccent', color: 'accentText' },
  expired: {
    icon: 'timer-sand-complete',
    fill: 'control',
    iconColor: 'secondary',
    color: 'secondary',
  },
} as const;

type PastChallengeRowProps = { challenge: ChallengeProgress };

export function PastChallengeRow({ challenge }: PastChallengeRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatWeek } = useDateFormat();
  const { period, rule, progress, target, rewardPoints } = challenge;
  const isCompleted = challenge.status === 'completed';
  const result = isCompleted ? 'completed' : 'expired';
  const { icon, fill, iconColor, color } = RESULT_STYLES[result];

  const dates = period === 'daily' ? formatDay(challenge.firstDate) : formatWeek(challenge);
  const periodLabel = t(`challenges.past.${period}`, { dates });
  const subtitle =
    !isCompleted && progress > 0
      ? t('challenges.past.withProgress', { period: periodLabel, progress, target })
      : periodLabel;
  const resultLabel = t(`challenges.past.${result}`);
  const rewardLabel = isCompleted && t('challenges.reward', { points: rewardPoints });

  return (
    <View
      accessible
      aria-label={[rule, subtitle, resultLabel, rewardLabel].filter(Boolean).join(', ')}
    >
      <ListRow
        title={rule}
        subtitle={subtitle}
        leading={<IconTile icon={icon} size={36} fill={fill} color={iconColor} />}
        trailing={
          <View className="items-end">
            <Text variant="label" color={color} maxFontSizeMultiplier={MAX_RESULT_FONT_SCALE}>
              {resultLabel}
            </Text>
            {rewardLabel && (
              <Text
                variant="caption"
                color="secondary"
                maxFontSizeMultiplier={MAX_RESULT_FONT_SCALE}
              >
                {rewardLabel}
              </Text>
            )}
          </View>
        }
      />
    </View>
  );
}
