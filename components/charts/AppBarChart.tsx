import { memo, type ReactElement, useMemo } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import { formatCompactNumber } from '@/lib/utils/format-number';

import { type ChartPoint, getValueDomain, useChartLayout } from './chart-layout';

type AppBarChartProps = { points: readonly ChartPoint[]; accessibilityLabel: string; tone?: Tone };

/** Draws negative values in the danger colour. */
export const AppBarChart = memo(function AppBarChart({
  points,
  accessibilityLabel,
  tone = 'primary',
}: AppBarChartProps): ReactElement {
  const { tones } = useTheme();
  const data = useMemo(
    () =>
      points.map(({ label, value }) => ({
        label,
        positive: value > 0 ? value : null,
        negative: value < 0 ? value : null,
      })),
    [points],
  );
  const series = useMemo(
    () => [
      { yKey: 'positive' as const, color: tones[tone].graphic },
      { yKey: 'negative' as const, color: tones.danger.graphic },
    ],
    [tones, tone],
  );
  return (
    <BarChart
      {...useChartLayout()}
      accessibilityLabel={accessibilityLabel}
      data={data}
      xKey="label"
      series={series}
      mode="stacked"
      legend={false}
      yDomain={getValueDomain(points)}
      yTickCount={3}
      formatYLabel={formatCompactNumber}
      barRadius={3}
      barWidthRatio={0.85}
    />
  );
});
