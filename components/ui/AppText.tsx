import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { Tone } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme-context';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/lib/theme/tokens';

type AppTextProps = TextProps & {
  children: ReactNode;
  variant?: keyof typeof TEXT_VARIANTS;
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
  const theme = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        styles.base,
        tone && { color: theme.tones[tone].text },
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
  base: { maxWidth: '100%' },
  bold: { fontFamily: FONT_FAMILIES.semibold },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
