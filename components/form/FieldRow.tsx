import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/components/ui/TextScaleProvider';
import { SPACING } from '@/lib/theme/tokens';

// The width of a date and its calendar button at the default text size.
const MIN_FIELD_WIDTH = 150;

/** Places fields side by side at equal widths, or stacks them when they would be too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useTextScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: SPACING.card },
  cell: { flexGrow: 1, flexShrink: 1 },
});
