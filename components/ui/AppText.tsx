import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from '@/lib/theme/tokens';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Defaults to the theme's text colour. Secondary text uses `neutral`. */
  tone?: Tone;
  isBold?: boolean;
  /** Uses fixed-width digits, for figures that are aligned in a column. */
  isTabular?: boolean;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  tone,
  isBold,
  isTabular,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        colorStyles[tone ?? 'default'],
        isBold && styles.bold,
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { maxWidth: '100%', textAlign: 'left' },
  bold: { fontFamily: FONT_FAMILIES.semibold },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

const useColorStyles = createThemedStyles(({ text, tones }) => ({
  default: { color: text },
  primary: { color: tones.primary.text },
  success: { color: tones.success.text },
  warning: { color: tones.warning.text },
  danger: { color: tones.danger.text },
  info: { color: tones.info.text },
  accent: { color: tones.accent.text },
  neutral: { color: tones.neutral.text },
}));
