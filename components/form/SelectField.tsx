import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useInputStyles } from '@/components/ui/InputBox';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { layoutStyles } from '@/lib/theme/layout-styles';
import type { SelectOption } from '@/types/presentation';

import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './use-form-field';

type SelectFieldProps<Input> = FieldProps<Input> & {
  options: readonly SelectOption<string>[];
  /** The label of an additional first option whose value is null. */
  nullLabel?: string;
  /** The option displayed as selected while the field's value is null. */
  fallbackValue?: string;
  onValueChange?: () => void;
};

export function SelectField<Input>({
  options,
  nullLabel,
  fallbackValue,
  onValueChange,
  ...fieldProps
}: SelectFieldProps<Input>): ReactElement {
  const inputStyles = useInputStyles();
  const { value, setValue, errorMessage, containerRef } = useFormField(fieldProps);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const allOptions: readonly SelectOption<string | null>[] = nullLabel
    ? [{ value: null, label: nullLabel }, ...options]
    : options;
  const selectedOption = allOptions.find((option) => option.value === (value ?? fallbackValue ?? null));
  const displayText = selectedOption?.label ?? 'Choose…';

  function handleSelect(selectedValue: string | null): void {
    setIsPickerOpen(false);
    if (selectedValue === value) return;
    setValue(selectedValue);
    onValueChange?.();
  }

  return (
    <FieldFrame {...fieldProps} errorMessage={errorMessage} containerRef={containerRef}>
      <ScalePressable
        accessibilityLabel={`${fieldProps.label}: ${displayText}`}
        accessibilityHint={errorMessage}
        aria-expanded={isPickerOpen}
        onPress={() => setIsPickerOpen(true)}
        style={[inputStyles.box, styles.select, errorMessage !== undefined && inputStyles.invalid]}
      >
        <AppText tone={selectedOption?.value ? undefined : 'neutral'} style={layoutStyles.fill}>
          {displayText}
        </AppText>
        <AppIcon name="chevron-down" />
      </ScalePressable>
      {isPickerOpen && (
        <OptionPicker
          title={fieldProps.label}
          options={allOptions}
          selectedValue={selectedOption?.value}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  select: { minHeight: 50, paddingLeft: 13, paddingRight: 10, paddingVertical: 6 },
});
