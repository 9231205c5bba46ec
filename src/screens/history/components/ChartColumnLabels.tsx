import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatDate } from '@/i18n/formatDate';
import { Text } from '@/ui/Text';
import type { TextVariant } from '@/ui/theme/typography';
import type { Color } from '@/ui/theme/useColor';
import { LABEL_HEIGHT, PLOT_HEIGHT, type ChartColumn } from './chartLayout';

const EFFORT_LABEL_OFFSET = 28;
/** Four digits in the display font are wider than a column. */
const MAX_MINUTES_IN_DISPLAY_FONT = 999;

type ChartColumnLabelsProps = { column: ChartColumn; hasDateLabel: boolean };

/** One week's numbers, drawn over the plot. Its accessible label is the chart's text equivalent. */
export function ChartColumnLabels({ column, hasDateLabel }: ChartColumnLabelsProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeek } = useDateFormat();
  const { week, isCurrent, isLabelInsideBar, labelY, effortY } = column;
  const dates = formatWeek(week);
  const effort = week.averageEffort?.toFixed(1);

  return (
    <View
      accessible
      role="img"
      aria-label={
        effort === undefined
          ? t('history.chart.emptyWeek', { dates })
          : t('history.chart.week', { dates, count: week.minutes, effort })
      }
      className="flex-1"
      style={{ height: PLOT_HEIGHT + LABEL_HEIGHT }}
    >
      {effortY !== undefined && (
        <>
          <ChartLabel top={effortY - EFFORT_LABEL_OFFSET} variant="captionStrong" color="primary">
            {effort}
          </ChartLabel>
          <ChartLabel
            top={labelY}
            variant={week.minutes > MAX_MINUTES_IN_DISPLAY_FONT ? 'captionStrong' : 'numeral'}
            color={isCurrent && isLabelInsideBar ? 'onAccent' : 'white'}
          >
            {week.minutes}
          </ChartLabel>
        </>
      )}
      {hasDateLabel && (
        <ChartLabel
          top={PLOT_HEIGHT}
          variant={isCurrent ? 'captionStrong' : 'caption'}
          color={isCurrent ? 'accent' : 'secondary'}
        >
          {isCurrent ? t('history.chart.now') : formatDate(week.firstDate, 'numeric')}
        </ChartLabel>
      )}
    </View>
  );
}

type ChartLabelProps = {
  top: number;
  variant: TextVariant;
  color: Color;
  children: string | number | undefined;
};

/** Wider than its column, so that it never wraps. Eight columns leave no room for scaled text. */
function ChartLabel({ top, ...textProps }: ChartLabelProps): ReactElement {
  return (
    <View
      className="absolute -right-2 -left-2 items-center justify-center"
      style={{ top, height: LABEL_HEIGHT }}
    >
      {/* The display font is padded on the right only, which would shift it off center. */}
      <Text
        {...textProps}
        allowFontScaling={false}
        className={clsx(textProps.variant === 'numeral' && 'pl-1')}
      />
    </View>
  );
}
