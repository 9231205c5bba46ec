import type { WeeklyTotal } from '@/domain/history/listWeeklyTotals';
import { LABEL_HEIGHT, listChartColumns, PLOT_HEIGHT } from '../components/chartLayout';

function buildWeek(minutes: number, averageEffort = 3): WeeklyTotal {
  return {
    firstDate: '2027-01-11',
    lastDate: '2027-01-17',
    sessionCount: 1,
    minutes,
    averageEffort,
  };
}

it('scales the bars to the week with the most minutes', () => {
  const [half, full] = listChartColumns([buildWeek(40), buildWeek(80)]);

  expect(half.barHeight).toBe(full.barHeight / 2);
});

it('draws a bar when every week has 0 minutes', () => {
  expect(listChartColumns([buildWeek(0)])[0].barHeight).toBeGreaterThan(0);
});

it('moves the label above a bar that is too short for it', () => {
  const [column] = listChartColumns([buildWeek(2), buildWeek(80)]);

  expect(column.labelY + LABEL_HEIGHT).toBe(PLOT_HEIGHT - column.barHeight);
});

it('moves every label above its bar when one has three digits', () => {
  const columns = listChartColumns([buildWeek(90), buildWeek(100)]);

  expect(columns.map((column) => column.isLabelInsideBar)).toEqual([false, false]);
});

it.each([99, 100, 2000])('keeps the label of %i minutes below the lowest effort', (minutes) => {
  const [column] = listChartColumns([buildWeek(minutes, 1)]);

  expect(column.effortY).toBeLessThan(column.labelY);
});

it('positions an effort independently of the other weeks', () => {
  const [alone] = listChartColumns([buildWeek(15, 2)]);
  const [besideHarderWeek] = listChartColumns([buildWeek(15, 2), buildWeek(15, 5)]);

  expect(besideHarderWeek.effortY).toBe(alone.effortY);
});
