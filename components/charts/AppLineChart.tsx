import { memo, type ReactElement, useMemo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import { formatCompactNumber, formatPercent } from '@/lib/utils/format-number';

import { type ChartPoint, getValueDomain, useChartLayout, ZERO_TO_HUNDRED_DOMAIN } from './chart-layout';

type AppLineChartProps = {
  /** Must be memoized: the chart rebuilds its geometry when the array's identity changes. */
  points: ChartPoint[];
  tone: Tone;
  accessibilityLabel: string;
  isPercentage?: boolean;
  selectedIndex?: number;
  onSelectIndex?: (index: number) => void;
};

export const AppLineChart = memo(function AppLineChart({
  points,
  tone,
  accessibilityLabel,
  isPercentage,
  selectedIndex,
  onSelectIndex,
}: AppLineChartProps): ReactElement {
  const { tones, card } = useTheme();
  const color = tones[tone].graphic;
  const series = useMemo(
    () => [
      {
        yKey: 'value' as const,
        color,
        strokeWidth: 2.5,
        area: true,
        areaFill: { fromOpacity: 0.2, toOpacity: 0.04 },
      },
    ],
    [color],
  );
  const activeDot = useMemo(() => ({ radius: 5, fill: color, stroke: card, strokeWidth: 2 }), [color, card]);
  // The scrub mode would not release a touch to the enclosing scroll view.
  const interaction = useMemo(
    () =>
      onSelectIndex && {
        mode: 'tap' as const,
        onSelect: ({ index }: { index: number }) => onSelectIndex(index),
      },
    [onSelectIndex],
  );
  return (
    <LineChart
      {...useChartLayout()}
      accessibilityLabel={accessibilityLabel}
      data={points}
      xKey="label"
      series={series}
      yDomain={isPercentage ? ZERO_TO_HUNDRED_DOMAIN : getValueDomain(points)}
      formatYLabel={isPercentage ? formatPercent : formatCompactNumber}
      labelStrategy="skip"
      labelMinGap={20}
      showDots={false}
      showHorizontalGridLines
      activeDot={activeDot}
      crosshair={selectedIndex !== undefined}
      selectedIndex={selectedIndex}
      interaction={interaction}
    />
  );
});
