import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BadgeMedal } from '@/components/BadgeMedal';
import type { BadgeProgress } from '@/domain/badges/badgeProgress';
import { formatDate } from '@/i18n/formatDate';
import { isPersonalBest } from '@/screens/badges/isPersonalBest';
import { Banner } from '@/ui/Banner';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { BadgeProgressPanel } from './BadgeProgressPanel';

const MEDAL_TO_WINDOW_HEIGHT_RATIO = 0.21;

type BadgeSheetProps = {
  badge: BadgeProgress;
  isOpen: boolean;
  onClose: () => void;
  onPickWorkout: () => void;
};

export function BadgeSheet({
  badge,
  isOpen,
  onClose,
  onPickWorkout,
}: BadgeSheetProps): ReactElement {
  const { t } = useTranslation();
  const medalSize = Math.round(useWindowDimensions().height * MEDAL_TO_WINDOW_HEIGHT_RATIO);
  const { category, tier, title, rule, unlock } = badge;
  const suggestsWorkout = !unlock && !isPersonalBest(badge);

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} closeLabel={t('actions.close')}>
      <View className="items-center gap-2 pt-4 pb-1.5">
        <BadgeMedal badge={badge} size={medalSize} isLocked={!unlock} />
        <Text variant="overline" color="secondary" className="mt-2 text-center">
          {t('badges.sheet.overline', {
            category: t(`badges.categories.${category}`),
            tier: t(`badges.tiers.${tier}`),
          })}
        </Text>
        <Text role="heading" variant="exerciseName" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {t('badges.sheet.rule', { rule })}
        </Text>
      </View>
      {unlock ? (
        <Banner
          icon="check-decagram"
          message={t('badges.sheet.earned', { date: formatDate(unlock.unlockedAt, 'long') })}
        />
      ) : (
        <BadgeProgressPanel badge={badge} />
      )}
      {suggestsWorkout ? (
        <Button label={t('badges.sheet.pickWorkout')} onPress={onPickWorkout} />
      ) : (
        <Button variant="tonal" label={t('badges.sheet.dismiss')} onPress={onClose} />
      )}
    </BottomSheet>
  );
}
