import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DonutChart } from '@/components/charts/DonutChart';
import { LegendItem } from '@/components/charts/LegendItem';
import { AppCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { FigureLabel } from '@/components/ui/FigureLabel';
import { HEALTH_STATUS_METADATA } from '@/lib/constants/equipment-metadata';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatNumber } from '@/lib/utils/format-number';
import type { BuildingHealth, HealthStatus } from '@/types/health';

const LEGEND_ORDER: readonly HealthStatus[] = ['ok', 'due_soon', 'overdue', 'unknown'];

export function HealthScoreCard({ health }: { health: BuildingHealth }): ReactElement {
  const slices = LEGEND_ORDER.map((status) => ({
    ...HEALTH_STATUS_METADATA[status],
    value: health.countByStatus[status],
  }));
  return (
    <AppCard style={styles.card}>
      <DonutChart slices={slices.filter(({ value }) => value > 0)}>
        <AppText variant="title">{formatNumber(health.scorePct)}</AppText>
        <AppText variant="caption" tone="neutral">
          of 100
        </AppText>
      </DonutChart>
      <View style={styles.legend}>
        <FigureLabel label="Health score" termId="health-score" isProminent />
        {slices.map(({ label, tone, value }) => (
          <View key={label} accessible style={layoutStyles.spreadRow}>
            <LegendItem tone={tone}>{label}</LegendItem>
            <AppText variant="label" isTabular>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </AppCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 24,
  },
  legend: { flexGrow: 1, gap: 6 },
});
