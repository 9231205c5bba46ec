import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PointsBreakdown } from '@/components/PointsBreakdown';
import type { SessionOutcome } from '@/domain/sessions/calculateSessionOutcome';
import { isQualifying } from '@/domain/sessions/qualification';
import { StaticConfetti } from '@/ui/art/StaticConfetti';
import { Divider } from '@/ui/Divider';
import { HeroCard } from '@/ui/HeroCard';
import { Text } from '@/ui/Text';

type PointsCardProps = { outcome: SessionOutcome };

export function PointsCard({ outcome }: PointsCardProps): ReactElement {
  const { t } = useTranslation();
  const { session } = outcome;
  const { points, completedItems, totalItems } = session;
  const isCompleted = session.status === 'completed';

  return (
    <HeroCard isPadded={false} className="gap-3 px-5 py-4.5">
      <View>
        <Text variant="overline" color="secondary">
          {isCompleted ? t(`sports.${session.sport}`) : t('finish.endedEarly')} ·{' '}
          {t('finish.celebration.moves', { completedItems, totalItems })}
        </Text>
        <View className="flex-row items-center justify-between">
          <View
            accessible
            aria-label={t('finish.pointsLabel', { points })}
            className="flex-row items-baseline gap-1"
          >
            <Text variant="reward" color="accent">
              {t('points.gain', { points })}
            </Text>
            <Text variant="section" allowFontScaling={false}>
              {t('points.unit')}
            </Text>
          </View>
          {isCompleted && (
            <View className="flex-1 items-end overflow-hidden">
              <StaticConfetti width={88} height={84} pieceCount={5} />
            </View>
          )}
        </View>
      </View>
      <Divider />
      <PointsBreakdown outcome={outcome} />
      {!isQualifying(session) && (
        <Text variant="small" color="secondary">
          {t('finish.belowHalf')}
        </Text>
      )}
    </HeroCard>
  );
}
