import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { ScalePressable } from './ScalePressable';

type InlineIconButtonProps = { icon: IconName; accessibilityLabel: string; onPress: () => void };

/** A borderless icon button for use inside an input, row or sheet. */
export function InlineIconButton({ icon, accessibilityLabel, onPress }: InlineIconButtonProps): ReactElement {
  return (
    <ScalePressable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppIcon name={icon} tone="neutral" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
