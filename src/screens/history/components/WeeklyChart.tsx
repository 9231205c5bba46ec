import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { listWeeklyTotals } from '@/domain/history/listWeeklyTotals';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredLog } from '@/hooks/useDeferredLog';
import { HeroCard } from '@/ui/HeroCard';
import { Text } from '@/ui/Text';
import { ChartColumnLabels } from './ChartColumnLabels';
import { listChartColumns } from './chartLayout';
import { ChartPlot } from './ChartPlot';

/** In a narrower window adjacent dates would touch, so every second one is omitted. */
const ALL_DATES_MIN_WIDTH = 360;

export function WeeklyChart(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { sessions } = useDeferredLog();
  const today = useAppStore((state) => state.today);
  const columns = useMemo(
    () => listChartColumns(listWeeklyTotals(sessions, today)),
    [sessions, today],
  );

  return (
    <HeroCard isPadded={false} className="gap-2 px-4 pt-4 pb-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-y-1 pl-1">
        <Text role="heading" variant="section">
          {t('history.chart.title')}
        </Text>
        <ChartLegend />
      </View>
      <View className="flex-row">
        <ChartPlot columns={columns} />
        {columns.map((column, index) => (
          <ChartColumnLabels
            key={column.week.firstDate}
            column={column}
            hasDateLabel={width >= ALL_DATES_MIN_WIDTH || index % 2 === 1}
          />
        ))}
      </View>
    </HeroCard>
  );
}

function ChartLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="max-w-full flex-row flex-wrap gap-x-2">
      <View className="flex-row items-center gap-1">
        <View className="h-3 w-2.5 rounded-[3px] bg-chart-bar" />
        <Text variant="caption" color="secondary">
          {t('history.chart.minutes')}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <View className="h-0.5 w-4.5 items-center justify-center bg-text-on-inverse">
          <View className="size-2.5 rounded-full border-2 border-text-on-inverse bg-surface-inverse" />
        </View>
        <Text variant="caption" color="secondary">
          {t('history.chart.effort')}
        </Text>
      </View>
    </View>
  );
}
