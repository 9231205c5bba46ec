import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeMedal } from '@/components/BadgeMedal';
import type { BadgeProgress } from '@/domain/badges/badgeProgress';
import { isPersonalBest } from '@/screens/badges/isPersonalBest';
import { HeroCard } from '@/ui/HeroCard';
import { Pressable } from '@/ui/Pressable';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

const MIN_ALMOST_FRACTION = 0.6;

type FeaturedBadgeCardProps = { badge: BadgeProgress; isFirst: boolean; onPress: () => void };

export function FeaturedBadgeCard({
  badge,
  isFirst,
  onPress,
}: FeaturedBadgeCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, rule, progress, threshold } = badge;

  function getOverline(): string {
    if (isFirst) {
      return t('badges.featured.first');
    }
    const isAlmostEarned = !isPersonalBest(badge) && progress / threshold >= MIN_ALMOST_FRACTION;
    return t(isAlmostEarned ? 'badges.featured.almost' : 'badges.featured.remaining');
  }

  const overline = getOverline();
  return (
    <Pressable
      role="button"
      label={t('badges.featured.label', { overline, title, rule, progress, threshold })}
      onPress={onPress}
    >
      <HeroCard isPadded={false} className="flex-row items-center gap-3.5 py-3.5 pr-5 pl-3.5">
        <BadgeMedal badge={badge} size={88} />
        <View className="flex-1 gap-1.25">
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text variant="sheetTitle">{title}</Text>
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <ProgressBar value={progress} total={threshold} color="accent" />
            </View>
            <Text variant="label">{t('badges.fraction', { progress, threshold })}</Text>
          </View>
          <Text variant="small" color="secondary">
            {rule}
          </Text>
        </View>
      </HeroCard>
    </Pressable>
  );
}
