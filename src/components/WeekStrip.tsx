import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StreakDay } from '@/domain/streaks/getStreakSummary';
import { formatDate } from '@/i18n/formatDate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

/** Seven columns leave no room for larger text. */
const MAX_FONT_SCALE = 1.25;

type WeekStripProps = { week: StreakDay[] };

export function WeekStrip({ week }: WeekStripProps): ReactElement {
  return (
    <View className="flex-row justify-between">
      {week.map((day) => (
        <DayMark key={day.date} {...day} />
      ))}
    </View>
  );
}

function DayMark({ date, isTrainingDay, isToday }: StreakDay): ReactElement {
  const { t } = useTranslation();
  const dateLabel = formatDate(date, 'headline');
  const color = isToday ? 'primary' : 'secondary';
  const untrainedClassName = isToday
    ? 'border-2 border-dashed border-text-primary'
    : 'bg-surface-muted';

  return (
    <View
      accessible
      aria-label={isTrainingDay ? t('streak.trainedOn', { date: dateLabel }) : dateLabel}
      className="max-w-9 flex-1 items-center gap-0.75"
    >
      <View
        className={clsx(
          'aspect-square w-[94%] items-center justify-center rounded-full',
          isTrainingDay ? 'bg-accent' : untrainedClassName,
        )}
      >
        {isTrainingDay ? (
          <Icon name="check-bold" size={20} color="onAccent" />
        ) : (
          <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatDate(date, 'dayOfMonth')}
          </Text>
        )}
      </View>
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'weekday')}
      </Text>
    </View>
  );
}
