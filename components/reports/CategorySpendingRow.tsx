import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FigureValue } from '@/components/ui/FigureValue';
import { IconChip } from '@/components/ui/IconChip';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { COST_CATEGORY_METADATA } from '@/lib/constants/event-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import { joinDetails } from '@/lib/utils/format-text';
import type { CostCategory } from '@/types/event';

type CategorySpendingRowProps = {
  category: CostCategory;
  amount: number;
  previousAmount: number;
  previousYear: number;
  /** The amount that fills a bar. It is the same for every row, so the bars are comparable. */
  maxAmount: number;
  onPress: () => void;
};

export function CategorySpendingRow({
  category,
  amount,
  previousAmount,
  previousYear,
  maxAmount,
  onPress,
}: CategorySpendingRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { label, icon, tone } = COST_CATEGORY_METADATA[category];
  const isStacked = useIsLayoutStacked();
  const previousText = `${previousYear}: ${formatMoney(previousAmount)}`;
  return (
    <ScalePressable
      accessibilityLabel={joinDetails(label, formatMoney(amount), previousText)}
      onPress={onPress}
      style={styles.row}
    >
      {!isStacked && <IconChip icon={icon} tone={tone} />}
      <View style={styles.bars}>
        <View style={layoutStyles.spreadRow}>
          <AppText isBold>{label}</AppText>
          <FigureValue variant="label" value={formatMoney(amount)} />
        </View>
        <ProgressTrack valuePct={(100 * amount) / maxAmount} />
        <ProgressTrack valuePct={(100 * previousAmount) / maxAmount} tone="neutral" />
        <AppText variant="caption" tone="neutral">
          {previousText}
        </AppText>
      </View>
      {!isStacked && <AppIcon name="chevron-right" tone="neutral" />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  bars: { flex: 1, gap: 3 },
});
