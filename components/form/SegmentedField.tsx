import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SelectOption } from '@/types/presentation';

import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './use-form-field';

type SegmentedFieldProps<Input> = FieldProps<Input> & {
  options: readonly SelectOption<unknown>[];
  onValueChange?: () => void;
};

export function SegmentedField<Input>({
  options,
  onValueChange,
  ...fieldProps
}: SegmentedFieldProps<Input>): ReactElement {
  const { value, setValue, errorMessage, containerRef } = useFormField(fieldProps);

  function handleChange(selectedValue: unknown): void {
    if (selectedValue === value) return;
    setValue(selectedValue);
    onValueChange?.();
  }

  return (
    <FieldFrame {...fieldProps} errorMessage={errorMessage} containerRef={containerRef}>
      <SegmentedControl
        accessibilityLabel={fieldProps.label}
        options={options}
        value={value}
        onChange={handleChange}
      />
    </FieldFrame>
  );
}
