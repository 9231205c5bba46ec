import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStats } from '@/hooks/useStats';
import { Card } from '@/ui/Card';
import { Stat } from '@/ui/Stat';

/** Four totals fit in one row from this window width, divided by the font scale. */
const SINGLE_ROW_MIN_WIDTH = 310;
const SINGLE_ROW_MAX_POINTS = 99_999;
const LARGE_NUMBERS_MIN_WIDTH = 360;

export function HistoryTotals(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { sessionCount, totalMinutes, totalPoints, bestStreak } = useStats();
  const isSingleRow =
    width / fontScale >= SINGLE_ROW_MIN_WIDTH && totalPoints <= SINGLE_ROW_MAX_POINTS;
  const variant = width >= LARGE_NUMBERS_MIN_WIDTH ? 'sheetTitle' : 'section';
  const totals = [
    { value: sessionCount, label: t('history.totals.workouts', { count: sessionCount }) },
    { value: totalMinutes, label: t('history.totals.minutes', { count: totalMinutes }) },
    { value: totalPoints, label: t('history.totals.points') },
    { value: bestStreak, label: t('history.totals.bestStreak') },
  ];

  return (
    <Card isPadded={false} className="flex-row flex-wrap justify-between gap-y-2 px-4.5 py-3">
      {totals.map(({ value, label }) => (
        <View key={label} className={clsx(!isSingleRow && 'min-w-1/2')}>
          <Stat value={t('history.totals.value', { value })} label={label} variant={variant} />
        </View>
      ))}
    </Card>
  );
}
