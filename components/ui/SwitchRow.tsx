import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { layoutStyles } from '@/lib/theme/layout-styles';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

import { AppText } from './AppText';
import { useIsLayoutStacked } from './TextScaleProvider';

type SwitchRowProps = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

/** The text is a second touch target for the switch, which is the row's only accessibility control. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  return (
    <View style={isStacked ? styles.stack : layoutStyles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[styles.text, !isStacked && layoutStyles.fill]}
      >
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

const styles = StyleSheet.create({
  stack: { alignItems: 'flex-start', gap: SPACING.gap },
  text: { alignSelf: 'stretch', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
