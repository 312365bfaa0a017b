import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '@/lib/theme/theme-context';
import { MIN_TOUCH_SIZE, RADII, TEXT_VARIANTS } from '@/lib/theme/tokens';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  accessibilityLabel: string;
  inputRef?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** An outlined text input. Paper's has a fixed height and positioned affixes, which clip large text. */
export function InputBox({
  accessibilityLabel,
  inputRef,
  leading,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const theme = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, style, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        ref={inputRef}
        aria-label={accessibilityLabel}
        placeholderTextColor={theme.tones.neutral.text}
        cursorColor={theme.tones.primary.text}
        keyboardAppearance={theme.colorScheme}
        autoComplete="off"
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          Boolean(leading) && styles.afterLeading,
          Boolean(trailing) && styles.beforeTrailing,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {trailing}
    </View>
  );
}

export const useInputStyles = createThemedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: theme.inputOutline,
    backgroundColor: theme.background,
  },
  focused: {
    borderColor: theme.tones.primary.text,
    outlineColor: theme.tones.primary.text,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: theme.tones.danger.text, outlineColor: theme.tones.danger.text },
  leading: { paddingLeft: 13 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 13,
    paddingRight: 13,
    paddingVertical: 6,
    color: theme.text,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterLeading: { paddingLeft: 6 },
  beforeTrailing: { paddingRight: 0 },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
}));
