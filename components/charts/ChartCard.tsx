import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { FigureLabel } from '@/components/ui/FigureLabel';
import { FigureValue } from '@/components/ui/FigureValue';
import type { Metric } from '@/components/ui/MetricGrid';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';

/** A card with a figure above a chart. `caption` states which point the figure belongs to. */
export function ChartCard({
  label,
  termId,
  value,
  tone,
  caption,
  children,
}: Metric & { children: ReactNode }): ReactElement {
  return (
    <DividedCard>
      <View>
        <View role="group" aria-label={label} style={[layoutStyles.spreadRow, styles.header]}>
          <View style={layoutStyles.shrink}>
            <FigureLabel label={label} termId={termId} isProminent />
            <AppText variant="caption" tone="neutral">
              {caption}
            </AppText>
          </View>
          <FigureValue value={value} tone={tone} />
        </View>
        <View style={styles.chart}>{children}</View>
      </View>
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center' },
  header: { paddingHorizontal: SPACING.card, paddingTop: SPACING.card },
});
