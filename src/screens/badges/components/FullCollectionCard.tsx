import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Medal } from '@/ui/art/Medal';
import { HeroCard } from '@/ui/HeroCard';
import { Text } from '@/ui/Text';

type FullCollectionCardProps = { badgeCount: number };

export function FullCollectionCard({ badgeCount }: FullCollectionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard accessible className="flex-row items-center gap-3.5">
      <Medal category="consistency" tier="gold" icon="trophy" label={`${badgeCount}`} size={88} />
      <View className="flex-1 gap-1.25">
        <Text variant="overline" color="accent">
          {t('badges.complete.overline')}
        </Text>
        <Text variant="sheetTitle">{t('badges.complete.title', { total: badgeCount })}</Text>
        <Text variant="small" color="secondary">
          {t('badges.complete.body')}
        </Text>
      </View>
    </HeroCard>
  );
}
