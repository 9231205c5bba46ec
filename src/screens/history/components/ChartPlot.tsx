import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { useThemeColors } from '@/ui/theme/useThemeColors';
import { PLOT_HEIGHT, type ChartColumn } from './chartLayout';

const BAR_WIDTH_IN_COLUMNS = 0.8;
const BAR_RADIUS = 9;

type BarGeometry = { x: string; y: number; width: string; height: number; rx: number };

type ChartPlotProps = { columns: ChartColumn[] };

/** The bars and the effort line. Horizontal lengths are percentages, so any width fits. */
export function ChartPlot({ columns }: ChartPlotProps): ReactElement {
  const colors = useThemeColors();
  const stroke = { stroke: colors.textOnInverse, strokeWidth: 2.5 };

  function toPercentage(columnCount: number): string {
    return `${(columnCount / columns.length) * 100}%`;
  }

  function getCenterX(index: number): string {
    return toPercentage(index + 0.5);
  }

  function getBarGeometry(index: number, height: number): BarGeometry {
    return {
      x: toPercentage(index + (1 - BAR_WIDTH_IN_COLUMNS) / 2),
      y: PLOT_HEIGHT - height,
      width: toPercentage(BAR_WIDTH_IN_COLUMNS),
      height,
      rx: Math.min(BAR_RADIUS, height / 2),
    };
  }

  return (
    <View aria-hidden className="absolute inset-x-0 top-0">
      <Svg width="100%" height={PLOT_HEIGHT}>
        {columns.map(({ barHeight, isCurrent }, index) => (
          <Rect
            key={index}
            {...getBarGeometry(index, barHeight)}
            fill={isCurrent ? colors.accent : colors.chartBar}
          />
        ))}
        {columns.map(({ effortY }, index) => {
          const nextEffortY = columns[index + 1]?.effortY;
          if (effortY === undefined || nextEffortY === undefined) {
            return null;
          }
          return (
            <Line
              key={index}
              x1={getCenterX(index)}
              y1={effortY}
              x2={getCenterX(index + 1)}
              y2={nextEffortY}
              {...stroke}
            />
          );
        })}
        {columns.map(
          ({ effortY }, index) =>
            effortY !== undefined && (
              <Circle
                key={index}
                cx={getCenterX(index)}
                cy={effortY}
                r={4.5}
                fill={colors.surfaceInverse}
                {...stroke}
              />
            ),
        )}
      </Svg>
    </View>
  );
}
