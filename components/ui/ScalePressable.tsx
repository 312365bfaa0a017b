import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

type ScalePressableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a minimum touch size, a required label and a pressed state. */
export function ScalePressable({
  accessibilityLabel,
  onPress,
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      {...pressableProps}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.97 }] },
});
