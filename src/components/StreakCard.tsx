import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StreakSummary } from '@/domain/streaks/getStreakSummary';
import type { RestReason } from '@/domain/streaks/restAdvice';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { WeekStrip } from './WeekStrip';

type StreakCardProps = {
  summary: StreakSummary;
  /** Rest advice replaces the bonus, so that the card never argues for training against it. */
  restReason?: RestReason;
};

export function StreakCard({ summary, restReason }: StreakCardProps): ReactElement {
  const { t } = useTranslation();
  const { currentStreak, todayBonusPercent, week } = summary;
  const hasStreak = currentStreak > 0;

  function getTagLabel(): string {
    if (restReason) {
      return t('restAdvice.title');
    }
    if (todayBonusPercent > 0) {
      return t('streak.bonus', { percent: todayBonusPercent });
    }
    return t(hasStreak ? 'streak.firstDay' : 'streak.start');
  }

  return (
    <Card isPadded={false} className="gap-2.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <View className="flex-row items-center gap-1">
          <Icon name="fire" size={28} color={hasStreak ? 'streak' : 'secondary'} />
          <Text role="heading" variant="section">
            {hasStreak ? t('streak.title', { count: currentStreak }) : t('streak.none')}
          </Text>
        </View>
        <Tag
          label={getTagLabel()}
          icon={restReason && 'sleep'}
          fill="accentMuted"
          color="accentText"
        />
      </View>
      <WeekStrip week={week} />
      {restReason && (
        <Text variant="small" color="secondary">
          {t(`restAdvice.${restReason}`)}
        </Text>
      )}
    </Card>
  );
}
