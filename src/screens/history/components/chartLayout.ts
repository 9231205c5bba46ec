import type { WeeklyTotal } from '@/domain/history/listWeeklyTotals';

/** The y coordinate on which the bars stand. All lengths are in points, from the top. */
export const PLOT_HEIGHT = 168;

const MIN_EFFORT_Y = 74;
const EFFORT_LEVEL_HEIGHT = 13.5;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 86;
export const LABEL_HEIGHT = 26;
/** On a narrow phone, a bar is as wide as two digits. */
const MAX_MINUTES_INSIDE_BAR = 99;

export type ChartColumn = {
  week: WeeklyTotal;
  isCurrent: boolean;
  barHeight: number;
  isLabelInsideBar: boolean;
  /** The top of the minutes label's line box. */
  labelY: number;
  /** On a fixed 1–5 scale. Undefined for a week without sessions. */
  effortY: number | undefined;
};

export function listChartColumns(weeks: readonly WeeklyTotal[]): ChartColumn[] {
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.minutes));
  const areLabelsNarrow = maxMinutes <= MAX_MINUTES_INSIDE_BAR;
  // A label above the tallest bar must stay below the effort scale.
  const maxBarHeight = areLabelsNarrow ? MAX_BAR_HEIGHT : MAX_BAR_HEIGHT - LABEL_HEIGHT;

  return weeks.map((week, index) => {
    const barHeight = Math.max(MIN_BAR_HEIGHT, (week.minutes / maxMinutes) * maxBarHeight);
    const isLabelInsideBar = areLabelsNarrow && barHeight >= LABEL_HEIGHT;
    return {
      week,
      isCurrent: index === weeks.length - 1,
      barHeight,
      isLabelInsideBar,
      labelY: PLOT_HEIGHT - barHeight - (isLabelInsideBar ? 0 : LABEL_HEIGHT),
      effortY: week.averageEffort && MIN_EFFORT_Y - (week.averageEffort - 1) * EFFORT_LEVEL_HEIGHT,
    };
  });
}
