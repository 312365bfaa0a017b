import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/ChipGroup';
import type { SelectOption } from '@/types/presentation';

import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './use-form-field';

type ChipFieldProps<Input, Value> = FieldProps<Input> & {
  options: readonly SelectOption<Value>[];
  /** Replaces the default behaviour of setting the field's value. */
  onSelect?: (value: Value) => void;
};

export function ChipField<Input, Value>({
  options,
  onSelect,
  ...fieldProps
}: ChipFieldProps<Input, Value>): ReactElement {
  const { value, setValue, errorMessage, containerRef } = useFormField(fieldProps);
  const selectedValue = options.find((option) => option.value === value)?.value ?? null;
  return (
    <FieldFrame {...fieldProps} errorMessage={errorMessage} containerRef={containerRef}>
      <ChipGroup
        label={fieldProps.label}
        options={options}
        value={selectedValue}
        onChange={onSelect ?? setValue}
      />
    </FieldFrame>
  );
}
