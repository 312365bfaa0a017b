import type { ReactElement } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import { formatCompactNumber, formatPercent } from '@/lib/utils/format-number';

import { type ChartPoint, getValueDomain, useChartLayout, ZERO_TO_HUNDRED_DOMAIN } from './chart-layout';

type AppLineChartProps = {
  points: ChartPoint[];
  tone: Tone;
  accessibilityLabel: string;
  isPercentage?: boolean;
  selectedIndex?: number;
  onSelectIndex?: (index: number) => void;
};

export function AppLineChart({
  points,
  tone,
  accessibilityLabel,
  isPercentage,
  selectedIndex,
  onSelectIndex,
}: AppLineChartProps): ReactElement {
  const { tones, card } = useTheme();
  const color = tones[tone].graphic;
  // chart-kit builds a numeric x scale in linear time, and a scale of labels in quadratic time.
  const data = points.map(({ value }, index) => ({ index, value }));
  const series = [
    {
      yKey: 'value' as const,
      color,
      strokeWidth: 2.5,
      area: true,
      areaFill: { fromOpacity: 0.2, toOpacity: 0.04 },
    },
  ];
  const activeDot = { radius: 5, fill: color, stroke: card, strokeWidth: 2 };
  // The scrub mode would not release a touch to the enclosing scroll view.
  const interaction = onSelectIndex && {
    mode: 'tap' as const,
    onSelect: ({ index }: { index: number }) => onSelectIndex(index),
  };
  return (
    <LineChart
      {...useChartLayout()}
      accessibilityLabel={accessibilityLabel}
      data={data}
      xKey="index"
      formatXLabel={(_value, index) => points[index]?.label ?? ''}
      series={series}
      yDomain={isPercentage ? ZERO_TO_HUNDRED_DOMAIN : getValueDomain(points)}
      formatYLabel={isPercentage ? formatPercent : formatCompactNumber}
      labelStrategy="skip"
      labelMinGap={30}
      showDots={false}
      showHorizontalGridLines
      activeDot={activeDot}
      crosshair={selectedIndex !== undefined}
      selectedIndex={selectedIndex}
      interaction={interaction}
    />
  );
}
