import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { SPACING } from '@/lib/theme/tokens';
import type { FigureTermId } from '@/types/glossary';

import { AppText } from './AppText';
import { FigureLabel } from './FigureLabel';
import { FigureValue } from './FigureValue';

export type Metric = { label: string; value: string; caption?: string; tone?: Tone; termId?: FigureTermId };

type MetricGridProps = {
  metrics: readonly Metric[];
  /** Fits up to three cells on a line instead of two. */
  isCompact?: boolean;
};

/** Ruled cells for a `DividedCard`. A cell wider than its column wraps to its own line. */
export function MetricGrid({ metrics, isCompact }: MetricGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.grid}>
        {metrics.map(({ label, value, caption, tone, termId }) => (
          <View
            key={label}
            role="group"
            aria-label={label}
            style={[styles.cell, isCompact && styles.compactCell]}
          >
            <FigureLabel label={label} termId={termId} />
            <FigureValue value={value} tone={tone} />
            {caption !== undefined && (
              <AppText variant="caption" tone="neutral">
                {caption}
              </AppText>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

// Every cell has a top and a left border; the negative margins clip those on the outer edges.
const useStyles = createThemedStyles((theme) => ({
  clip: { overflow: 'hidden' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -1, marginLeft: -1 },
  cell: {
    flexGrow: 1,
    minWidth: '50%',
    maxWidth: '100%',
    gap: 1,
    paddingLeft: SPACING.card,
    paddingRight: 5,
    paddingVertical: SPACING.gap,
    borderColor: theme.border,
    borderTopWidth: 1,
    borderLeftWidth: 1,
  },
  compactCell: { minWidth: '28%' },
}));
