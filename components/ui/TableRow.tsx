import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import { joinDetails } from '@/lib/utils/format-text';

import { AppText } from './AppText';
import { FigureValue } from './FigureValue';
import { useIsLayoutStacked } from './TextScaleProvider';

// A longer value at the body size would displace the column before it.
const MAX_BODY_VALUE_LENGTH = 12;

type TableCell = { column: string; value: string; tone?: Tone };

/** The column names of a three-column table. Omit it in the stacked layout, where each row names them. */
export function TableHeader({ columns }: { columns: readonly [string, string, string] }): ReactElement {
  return (
    <View style={[styles.padding, styles.row]}>
      {columns.map((column, index) => (
        <AppText key={column} variant="secondary" tone="neutral" style={COLUMN_STYLES[index]}>
          {column}
        </AppText>
      ))}
    </View>
  );
}

type TableRowProps = { label: string; note?: string; cells: readonly [TableCell, TableCell] };

export function TableRow({ label, note, cells }: TableRowProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(label, note, ...cells.map(({ column, value }) => `${column} ${value}`))}
      style={[styles.padding, !isStacked && styles.row]}
    >
      <View style={!isStacked && COLUMN_STYLES[0]}>
        <AppText isBold={isStacked}>{label}</AppText>
        {note !== undefined && (
          <AppText variant="caption" tone="neutral">
            {note}
          </AppText>
        )}
      </View>
      {cells.map(({ column, value, tone }, index) =>
        isStacked ? (
          <View key={column} style={layoutStyles.wrapRow}>
            <AppText variant="secondary" tone="neutral">
              {column}
            </AppText>
            <FigureValue variant="label" value={value} tone={tone} />
          </View>
        ) : (
          <AppText
            key={column}
            variant={value.length > MAX_BODY_VALUE_LENGTH ? 'caption' : 'body'}
            tone={tone}
            isTabular
            style={COLUMN_STYLES[index + 1]}
          >
            {value}
          </AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: SPACING.card, paddingVertical: 11 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },

  labelColumn: { flexGrow: 1, flexBasis: 72 },
  middleColumn: { minWidth: '18%', textAlign: 'right' },
  lastColumn: { minWidth: '35%', paddingLeft: 6, textAlign: 'right' },
});

const COLUMN_STYLES = [styles.labelColumn, styles.middleColumn, styles.lastColumn];
