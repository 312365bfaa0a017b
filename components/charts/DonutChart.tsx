import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTextScale } from '@/components/ui/TextScaleProvider';
import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import { sumValues } from '@/lib/utils/collections';

const SIZE = 112;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const SLICE_GAP = 3;
const MIN_SLICE_LENGTH = 1.5;

type DonutChartProps = { slices: readonly { tone: Tone; value: number }[]; children: ReactNode };

/** `children` are centred inside the ring. The caller's legend is its text equivalent. */
export function DonutChart({ slices, children }: DonutChartProps): ReactElement {
  const { tones } = useTheme();
  const size = SIZE * useTextScale();
  const lengthPerUnit = CIRCUMFERENCE / sumValues(slices, ({ value }) => value);
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          {slices.map(({ tone, value }, index) => (
            <Circle
              key={tone}
              cx={CENTER}
              cy={CENTER}
              r={RADIUS}
              fill="none"
              stroke={tones[tone].graphic}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[Math.max(value * lengthPerUnit - gap, MIN_SLICE_LENGTH), CIRCUMFERENCE]}
              strokeDashoffset={-sumValues(slices.slice(0, index), (slice) => slice.value) * lengthPerUnit}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at its rightmost point; the rotation starts the first slice at the top.
  ring: { transform: [{ rotate: '-90deg' }] },
});
