import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';

import { DividedCard } from './AppCard';
import { AppText } from './AppText';
import { useIsLayoutStacked } from './TextScaleProvider';

export type Fact = { label: string; value: string | null };

/** A card of label and value rows. Facts whose `value` is null are omitted. */
export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  const isStacked = useIsLayoutStacked();
  return (
    <DividedCard>
      {facts
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <View key={label} style={[!isStacked && layoutStyles.spreadRow, styles.row]}>
            <AppText tone="neutral">{label}</AppText>
            <AppText selectable>{value}</AppText>
          </View>
        ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap } });
