import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTextScale } from '@/components/ui/TextScaleProvider';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS } from '@/lib/theme/tokens';

const PLOT_HEIGHT = 110;
const LABEL_HEIGHT = 60;
// The screen padding, the card border and a margin that keeps the chart inside the card's corners.
const HORIZONTAL_INSET = SPACING.screen + 4;

export type ChartPoint = { label: string; value: number; comparisonValue?: number };

/** Returns the size and theme of a chart that spans a card. SVG text ignores the system text size. */
export function useChartLayout(): { width: number; height: number; theme: CartesianChartTheme } {
  const { border, text, tones } = useTheme();
  const textScale = useTextScale();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right - 2 * HORIZONTAL_INSET;
  const theme = useMemo(
    () => ({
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
    }),
    [border, text, tones, textScale],
  );
  return { width, height: PLOT_HEIGHT + LABEL_HEIGHT * textScale * textScale, theme };
}

const AUTOMATIC_DOMAIN = { includeZero: true, nice: true };
export const ZERO_TO_HUNDRED_DOMAIN: [number, number] = [0, 100];

/** An all-zero series gets a fixed domain, because its automatic one has fractional, negative ticks. */
export function getValueDomain(points: readonly ChartPoint[]): typeof AUTOMATIC_DOMAIN | [number, number] {
  return points.some(({ value, comparisonValue = 0 }) => value !== 0 || comparisonValue !== 0)
    ? AUTOMATIC_DOMAIN
    : ZERO_TO_HUNDRED_DOMAIN;
}
