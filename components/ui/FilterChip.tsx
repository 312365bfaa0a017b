import type { ReactElement } from 'react';

import type { SelectOption } from '@/types/presentation';

import { PickerChip } from './PickerChip';

type FilterChipProps<Value> = {
  label: string;
  /** The label of the first option, whose value is undefined. */
  unfilteredLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  /** Overrides the selected option's label on the chip. */
  valueLabel?: string;
  onChange: (value: Value | undefined) => void;
};

/** A `PickerChip` that displays `label` while its filter is off. */
export function FilterChip<Value>({
  label,
  unfilteredLabel,
  options,
  value,
  valueLabel,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const selectedLabel = valueLabel ?? options.find((option) => option.value === value)?.label;
  return (
    <PickerChip
      pickerTitle={label}
      options={[
        { value: undefined, label: unfilteredLabel, icon: options[0]?.icon && 'format-list-bulleted' },
        ...options,
      ]}
      value={value}
      formatLabel={() => selectedLabel ?? label}
      accessibilityLabel={`${label}: ${selectedLabel ?? unfilteredLabel}`}
      isHighlighted={value !== undefined}
      onChange={onChange}
    />
  );
}
