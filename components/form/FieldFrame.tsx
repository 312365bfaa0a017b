import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlossaryHelpButton } from '@/components/glossary/GlossaryHelpButton';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/lib/theme/layout-styles';
import type { FigureTermId } from '@/types/glossary';

type FieldFrameProps = {
  label: string;
  isRequired?: boolean;
  termId?: FigureTermId;
  hint?: string;
  errorMessage?: string;
  containerRef?: Ref<View>;
  children: ReactNode;
};

/** The label above a control, and the hint or error below it. */
export function FieldFrame({
  label,
  isRequired,
  termId,
  hint,
  errorMessage,
  containerRef,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={layoutStyles.shrink}>
          {label}
          {isRequired && (
            <AppText variant="label" tone="danger">
              {'\u00a0*'}
            </AppText>
          )}
        </AppText>
        {termId && <GlossaryHelpButton termId={termId} figureLabel={label} />}
      </View>
      {children}
      {errorMessage !== undefined && (
        <AppText variant="secondary" tone="danger" role="alert">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="secondary" tone="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
