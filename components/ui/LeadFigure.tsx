import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';

import { AppText } from './AppText';
import { FigureLabel } from './FigureLabel';
import { FigureValue } from './FigureValue';
import type { Metric } from './MetricGrid';
import { useIsLayoutStacked } from './TextScaleProvider';

type LeadFigureProps = Metric & {
  /** A badge or link opposite the label. */
  accessory?: ReactNode;
  /** A bar between the value and the caption. */
  children?: ReactNode;
};

/** The main figure of a screen, as the first child of a `DividedCard`. */
export function LeadFigure({
  label,
  termId,
  value,
  tone,
  caption,
  accessory,
  children,
}: LeadFigureProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  return (
    <View role="group" aria-label={label} style={layoutStyles.cardSection}>
      <View style={[layoutStyles.spreadRow, styles.labelRow]}>
        <FigureLabel label={label} termId={termId} />
        {!isStacked && accessory}
      </View>
      <FigureValue value={value} tone={tone} variant="lead" />
      {children}
      {caption !== undefined && (
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      )}
      {isStacked && accessory}
    </View>
  );
}

const styles = StyleSheet.create({ labelRow: { marginBottom: -4, zIndex: 1 } });
