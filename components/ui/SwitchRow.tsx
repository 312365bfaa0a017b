import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { AppText } from './AppText';

type SwitchRowProps = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

/** The text is a second touch target for the switch, which is the row's only accessibility control. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.text}>
        <AppText variant="label">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="secondary" tone="neutral">
            {hint}
          </AppText>
        )}
      </Pressable>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} hitSlop={12} />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE } });
