import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BadgeProgress } from '@/domain/badges/badgeProgress';
import { findFeaturedBadge } from '@/screens/badges/findFeaturedBadge';
import { ScreenTitle } from '@/ui/ScreenTitle';
import { Text } from '@/ui/Text';
import { FeaturedBadgeCard } from './FeaturedBadgeCard';
import { FullCollectionCard } from './FullCollectionCard';

type BadgesHeaderProps = {
  badges: readonly BadgeProgress[];
  onSelect: (badge: BadgeProgress) => void;
};

export function BadgesHeader({ badges, onSelect }: BadgesHeaderProps): ReactElement {
  const { t } = useTranslation();
  const earnedCount = badges.filter((badge) => badge.unlock).length;
  const featuredBadge = findFeaturedBadge(badges);

  return (
    <View className="gap-2.5">
      <ScreenTitle
        title={t('badges.title')}
        trailing={
          <View
            accessible
            aria-label={t('badges.totalLabel', { earned: earnedCount, total: badges.length })}
            className="flex-row items-baseline gap-0.5"
          >
            <Text variant="screenTitle">{earnedCount}</Text>
            <Text variant="bodyStrong" color="secondary">
              {t('badges.ofTotal', { total: badges.length })}
            </Text>
          </View>
        }
      />
      {featuredBadge ? (
        <FeaturedBadgeCard
          badge={featuredBadge}
          isFirst={earnedCount === 0}
          onPress={() => onSelect(featuredBadge)}
        />
      ) : (
        <FullCollectionCard badgeCount={badges.length} />
      )}
    </View>
  );
}
