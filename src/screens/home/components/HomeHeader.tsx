import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import { useProfile } from '@/hooks/useProfile';
import { formatDate } from '@/i18n/formatDate';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

/** A longer title would wrap beside the points at the large size. */
const MAX_LARGE_TITLE_LENGTH = 14;

export type Greeting = 'first' | 'ready' | 'trained' | 'resting';

type HomeHeaderProps = { greeting: Greeting; totalPoints: number };

export function HomeHeader({ greeting, totalPoints }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useProfile();
  const today = useAppStore((state) => state.today);
  const greetingText = t(`home.greeting.${greeting}`);
  const title = nickname
    ? t('home.greeting.withName', { greeting: greetingText, nickname })
    : greetingText;

  return (
    <View className="flex-row items-center gap-2 pl-1">
      <View className="flex-1 gap-px">
        <Text variant="overline" color="secondary">
          {formatDate(today, 'headline')}
        </Text>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'sheetTitle'}
        >
          {title}
        </Text>
      </View>
      <Card
        accessible
        aria-label={t('home.totalPoints', { points: totalPoints })}
        isPadded={false}
        className="min-h-11 flex-row items-center gap-1 pr-3.5 pl-2.5"
      >
        <Icon name="star" size={20} color="accentText" />
        <Text variant="section" maxFontSizeMultiplier={1.2}>
          {t('points.total', { points: totalPoints })}
        </Text>
        <Text variant="label" color="secondary" maxFontSizeMultiplier={1.2} className="mt-1">
          {t('points.unit')}
        </Text>
      </Card>
    </View>
  );
}
