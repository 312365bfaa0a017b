import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { layoutStyles } from '@/lib/theme/layout-styles';
import type { SelectOption } from '@/types/presentation';

import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './use-form-field';

type ChipFieldProps<Input, Value> = FieldProps<Input> & {
  options: readonly SelectOption<Value>[];
  /** Replaces the default behaviour of setting the field's value. */
  onSelect?: (value: Value) => void;
};

/** A single choice among options that are all visible. */
export function ChipField<Input, Value>({
  options,
  onSelect,
  ...fieldProps
}: ChipFieldProps<Input, Value>): ReactElement {
  const { value, setValue, errorMessage, containerRef } = useFormField(fieldProps);
  const handleSelect = onSelect ?? setValue;
  return (
    <FieldFrame {...fieldProps} errorMessage={errorMessage} containerRef={containerRef}>
      <View role="radiogroup" aria-label={fieldProps.label} style={layoutStyles.wrapRow}>
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => handleSelect(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
