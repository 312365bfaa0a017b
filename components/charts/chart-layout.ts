import { useWindowDimensions } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/components/ui/TextScaleProvider';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS } from '@/lib/theme/tokens';

const CHART_HEIGHT = 170;
// chart-kit draws the x labels at a fixed offset, so larger labels overlap the lowest y label.
const MAX_LABEL_SCALE = 1.25;
// The screen padding, the card border and a margin that keeps the chart inside the card's corners.
const HORIZONTAL_INSET = SPACING.screen + 10;

export type ChartPoint = { label: string; value: number; comparisonValue?: number };

/** Returns the size and theme of a chart that spans a card. SVG text ignores the system text size. */
export function useChartLayout(): { width: number; height: number; theme: CartesianChartTheme } {
  const { border, text, tones } = useTheme();
  const textScale = Math.min(useTextScale(), MAX_LABEL_SCALE);
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right - 2 * HORIZONTAL_INSET;
  const theme = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: border,
    axis: border,
    text,
    mutedText: tones.neutral.text,
    typography: {
      fontFamily: FONT_FAMILIES.regular,
      axisLabelSize: TEXT_VARIANTS.caption.fontSize * textScale,
    },
  };
  return { width, height: CHART_HEIGHT * textScale, theme };
}

const AUTOMATIC_DOMAIN = { includeZero: true, nice: true };
export const ZERO_TO_HUNDRED_DOMAIN: [number, number] = [0, 100];

/** An all-zero series gets a fixed domain, because its automatic one has fractional, negative ticks. */
export function getValueDomain(points: readonly ChartPoint[]): typeof AUTOMATIC_DOMAIN | [number, number] {
  return points.some(({ value, comparisonValue = 0 }) => value !== 0 || comparisonValue !== 0)
    ? AUTOMATIC_DOMAIN
    : ZERO_TO_HUNDRED_DOMAIN;
}
