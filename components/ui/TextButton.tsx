import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';

type TextButtonProps = { label: string; onPress: () => void; icon?: IconName; accessibilityLabel?: string };

export function TextButton({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  return (
    <ScalePressable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.button}>
      {icon && <AppIcon name={icon} size={17} tone="primary" />}
      <AppText variant="label" tone="primary" isCentered style={layoutStyles.shrink}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 4, paddingHorizontal: 6 },
});
