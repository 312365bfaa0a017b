import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// The rest of the width is distributed by content.
const EQUALLY_SHARED_WIDTH_PCT = 62;

/** Distributes the row's width among its children, and wraps those whose content does not fit. */
export function FlexibleRow({ children }: { children: ReactNode }): ReactElement {
  const minWidth = `${EQUALLY_SHARED_WIDTH_PCT / Children.toArray(children).length}%` as const;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
