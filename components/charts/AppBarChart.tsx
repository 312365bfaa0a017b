import type { ReactElement } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import { useTheme } from '@/lib/theme/theme-context';
import { formatCompactNumber } from '@/lib/utils/format-number';

import { type ChartPoint, getValueDomain, useChartLayout } from './chart-layout';

type AppBarChartProps = { points: readonly ChartPoint[]; accessibilityLabel: string };

/** Draws a negative `value` in the danger colour, or a `comparisonValue` as a grey bar beside it. */
export function AppBarChart({ points, accessibilityLabel }: AppBarChartProps): ReactElement {
  const { tones } = useTheme();
  const hasComparison = points.some(({ comparisonValue }) => comparisonValue !== undefined);
  const data = points.map(({ label, value, comparisonValue }) => ({
    label,
    comparisonValue,
    positive: value > 0 ? value : null,
    negative: value < 0 ? value : null,
  }));

  const positiveSeries = { yKey: 'positive' as const, color: tones.primary.graphic };
  const series = hasComparison
    ? [{ yKey: 'comparisonValue' as const, color: tones.neutral.graphic }, positiveSeries]
    : [positiveSeries, { yKey: 'negative' as const, color: tones.danger.graphic }];
  return (
    <BarChart
      {...useChartLayout()}
      accessibilityLabel={accessibilityLabel}
      data={data}
      xKey="label"
      series={series}
      mode={hasComparison ? 'grouped' : 'stacked'}
      legend={false}
      yDomain={getValueDomain(points)}
      yTickCount={3}
      formatYLabel={formatCompactNumber}
      barRadius={3}
      barWidthRatio={0.85}
    />
  );
}
