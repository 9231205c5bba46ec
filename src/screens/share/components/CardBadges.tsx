import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BadgeMedal } from '@/components/BadgeMedal';
import type { Badge } from '@/domain/badges/badge';
import { CardText } from './CardText';

const MAX_MEDAL_SIZE = 64;
const MAX_COUNT_BESIDE_TITLES = 2;

type CardBadgesProps = { badges: Badge[]; width: number };

export function CardBadges({ badges, width }: CardBadgesProps): ReactElement {
  const { t } = useTranslation();
  const isInline = badges.length <= MAX_COUNT_BESIDE_TITLES;
  const medalSize = Math.min(isInline ? MAX_MEDAL_SIZE : 44, Math.floor(width / badges.length));

  return (
    <View className={isInline ? 'flex-row items-center gap-3' : 'gap-1.5'}>
      <View className="flex-row">
        {badges.map((badge) => (
          <BadgeMedal key={badge.id} badge={badge} size={medalSize} />
        ))}
      </View>
      <View className="shrink">
        <CardText variant="overline" color="accent">
          {t('share.card.newBadges', { count: badges.length })}
        </CardText>
        <CardText variant={isInline ? 'bodyStrong' : 'label'} numberOfLines={2}>
          {badges.map((badge) => badge.title).join(', ')}
        </CardText>
      </View>
    </View>
  );
}
