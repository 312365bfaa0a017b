import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

type FieldFrameProps = {
  label: string;
  isRequired?: boolean;
  hint?: string;
  errorMessage?: string;
  containerRef?: Ref<View>;
  children: ReactNode;
};

/** The label above a control, and the hint or error below it. */
export function FieldFrame({
  label,
  isRequired,
  hint,
  errorMessage,
  containerRef,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <AppText variant="label">
        {label}
        {isRequired && (
          <AppText variant="label" tone="danger">
            {'\u00a0*'}
          </AppText>
        )}
      </AppText>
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

const styles = StyleSheet.create({ field: { gap: 6 } });
