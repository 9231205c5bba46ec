import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BadgeCategory } from '@/domain/badges/badge';
import type { BadgeProgress } from '@/domain/badges/badgeProgress';
import { Card } from '@/ui/Card';
import { Grid } from '@/ui/Grid';
import { SectionHeader } from '@/ui/SectionHeader';
import { BadgeCell } from './BadgeCell';

type BadgeSectionProps = {
  category: BadgeCategory;
  allBadges: readonly BadgeProgress[];
  onSelect: (badge: BadgeProgress) => void;
};

/** Memoized, so that opening the sheet does not render every medal again. */
export const BadgeSection = memo(function BadgeSection({
  category,
  allBadges,
  onSelect,
}: BadgeSectionProps): ReactElement {
  const { t } = useTranslation();
  const badges = allBadges.filter((badge) => badge.category === category);
  const earnedCount = badges.filter((badge) => badge.unlock).length;

  return (
    <View className="gap-2.5 pt-2.5">
      <SectionHeader
        title={t(`badges.categories.${category}`)}
        detail={t('badges.categoryCount', { earned: earnedCount, total: badges.length })}
      />
      <Card isPadded={false} className="p-2">
        <Grid columnCount={3} gap={4}>
          {badges.map((badge) => (
            <BadgeCell key={badge.id} badge={badge} onPress={() => onSelect(badge)} />
          ))}
        </Grid>
      </Card>
    </View>
  );
});
