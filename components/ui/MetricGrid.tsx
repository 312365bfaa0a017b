import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { SPACING } from '@/lib/theme/tokens';
import type { FigureTermId } from '@/types/glossary';

import { AppText } from './AppText';
import { useFittingColumnCount } from './figure-layout';
import { FigureLabel } from './FigureLabel';
import { FigureValue } from './FigureValue';
import { useIsLayoutStacked } from './TextScaleProvider';

export type Metric = { label: string; value: string; caption?: string; tone?: Tone; termId?: FigureTermId };

const CELL_PADDING = { left: SPACING.card, right: 5 };

/** Ruled cells for a `DividedCard`, in two columns if every value fits one. */
export function MetricGrid({ metrics }: { metrics: readonly Metric[] }): ReactElement {
  const styles = useStyles();
  const columnCount = useFittingColumnCount(
    metrics.map(({ value }) => value),
    'figure',
    CELL_PADDING.left + CELL_PADDING.right,
  );
  return (
    <View style={styles.clip}>
      <View style={[styles.cells, styles.grid]}>
        {metrics.map((metric) => (
          <MetricCell
            key={metric.label}
            metric={metric}
            style={columnCount > 1 ? styles.halfWidth : styles.fullWidth}
          />
        ))}
      </View>
    </View>
  );
}

/** Ruled cells on one line. If they do not fit, the first has a line of its own. */
export function MetricRow({ metrics }: { metrics: readonly Metric[] }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLayoutStacked();
  const [firstCell, ...otherCells] = metrics.map((metric, index) => (
    <MetricCell key={metric.label} metric={metric} style={isStacked && index === 0 && styles.fullWidth} />
  ));
  return (
    <View style={styles.clip}>
      <View style={[styles.cells, styles.grid]}>
        {firstCell}
        <View style={[styles.cells, styles.otherCells]}>{otherCells}</View>
      </View>
    </View>
  );
}

function MetricCell({ metric, style }: { metric: Metric; style: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  const { label, value, caption, tone, termId } = metric;
  return (
    <View role="group" aria-label={label} style={[styles.cell, style]}>
      <FigureLabel label={label} termId={termId} />
      <FigureValue value={value} tone={tone} />
      {caption !== undefined && (
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      )}
    </View>
  );
}

// Every cell has a top and a left border; the negative margins clip those on the outer edges.
const useStyles = createThemedStyles((theme) => ({
  clip: { overflow: 'hidden' },
  grid: { marginTop: -1, marginLeft: -1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  otherCells: { flexGrow: 2, maxWidth: '100%' },
  cell: {
    flexGrow: 1,
    justifyContent: 'space-between',
    maxWidth: '100%',
    gap: 1,
    paddingLeft: CELL_PADDING.left,
    paddingRight: CELL_PADDING.right,
    paddingVertical: SPACING.gap,
    borderColor: theme.border,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
  // Two cells of exactly 50% can wrap after rounding.
  halfWidth: { width: '49%' },
  fullWidth: { width: '100%' },
}));
