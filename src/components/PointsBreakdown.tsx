import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateEarnedPoints, CHALLENGE_REWARD_POINTS } from '@/domain/points/rewardPoints';
import type { SessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons/iconName';
import { Text } from '@/ui/Text';

const CHALLENGE_ICONS = { daily: 'flag-checkered', weekly: 'calendar-check' } as const;

type PointsBreakdownProps = { outcome: SessionOutcome };

/** The session's own points, then any challenge rewards with the total. For a hero card. */
export function PointsBreakdown({ outcome }: PointsBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const { session, completedChallenges } = outcome;
  const { durationMin: minutes, completedItems, totalItems } = session;
  const workoutLabel =
    session.status === 'completed'
      ? t('points.workout', { minutes })
      : t('points.partialWorkout', { minutes, completedItems, totalItems });

  return (
    <View className="gap-2">
      <PointsLine icon="timer-outline" label={workoutLabel} points={session.basePoints} />
      {session.bonusPercent > 0 && (
        <PointsLine
          icon="fire"
          label={t('points.streakBonus', {
            days: session.streakDays,
            percent: session.bonusPercent,
          })}
          points={session.points - session.basePoints}
          isAddition
        />
      )}
      {completedChallenges.length > 0 && (
        <>
          <Divider />
          {completedChallenges.map(({ period }) => (
            <PointsLine
              key={period}
              icon={CHALLENGE_ICONS[period]}
              label={t(`points.${period}`)}
              points={CHALLENGE_REWARD_POINTS[period]}
              isAddition
            />
          ))}
          <PointsLine
            icon="star"
            label={t('points.totalWithRewards')}
            points={calculateEarnedPoints(outcome)}
          />
        </>
      )}
    </View>
  );
}

type PointsLineProps = { icon: IconName; label: string; points: number; isAddition?: boolean };

function PointsLine({ icon, label, points, isAddition = false }: PointsLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('points.lineLabel', { label, points })}
      className="flex-row items-center gap-2"
    >
      <Icon name={icon} size={18} color="secondary" />
      <Text variant="bodyCompact" className="flex-1">
        {label}
      </Text>
      <Text variant="numeral">{t(isAddition ? 'points.gain' : 'points.total', { points })}</Text>
    </View>
  );
}
