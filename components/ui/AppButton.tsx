import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useDebouncedValue } from '@/lib/hooks/use-debounced-value';
import type { Theme } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import { RADII, SPACING } from '@/lib/theme/tokens';
import type { IconName } from '@/types/presentation';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { useIsLayoutStacked } from './TextScaleProvider';

// A fast operation completes without displaying the spinner.
const SPINNER_DELAY_MS = 400;

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'destructive';

type AppButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
};

export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
}: AppButtonProps): ReactElement {
  const { color, backgroundColor, borderColor = backgroundColor } = getButtonColors(useTheme(), variant);
  const isSpinnerShown = useDebouncedValue(isBusy, SPINNER_DELAY_MS) && isBusy;
  const isIconShown = !useIsLayoutStacked() && !isSpinnerShown;
  return (
    <ScalePressable
      accessibilityLabel={label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor, borderColor }]}
    >
      {isSpinnerShown && <ActivityIndicator aria-hidden size={16} color={color} />}
      {icon && isIconShown && <AppIcon name={icon} color={color} />}
      <AppText isBold isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

function getButtonColors(
  theme: Theme,
  variant: ButtonVariant,
): { color: string; backgroundColor: string; borderColor?: string } {
  switch (variant) {
    case 'filled':
      return { color: theme.textOnFill, backgroundColor: theme.tones.primary.text };
    case 'tonal':
      return { color: theme.tones.primary.text, backgroundColor: theme.tones.primary.tint };
    case 'outlined':
      return { color: theme.text, backgroundColor: theme.card, borderColor: theme.inputOutline };
    case 'destructive':
      return { color: theme.textOnFill, backgroundColor: theme.tones.danger.text };
  }
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.inline,
    minHeight: 50,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 6,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
