import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTextScale } from '@/components/ui/TextScaleProvider';
import type { Tone } from '@/lib/theme/colors';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { useTheme } from '@/lib/theme/theme-context';
import { RADII } from '@/lib/theme/tokens';

const MARKER_SIZE = 9;

export function LegendItem({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  const { tones } = useTheme();
  const size = MARKER_SIZE * useTextScale();
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { width: size, height: size, backgroundColor: tones[tone].graphic }]} />
      <AppText variant="secondary" tone="neutral" style={layoutStyles.shrink}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  marker: { borderRadius: RADII.pill },
});
