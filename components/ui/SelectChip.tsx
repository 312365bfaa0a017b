import { type ReactElement, useState } from 'react';

import type { SelectOption } from '@/types/presentation';

import { ChoiceChip } from './ChoiceChip';
import { OptionPicker } from './OptionPicker';

type SelectChipProps<Value> = {
  label: string;
  /** The label of the first option, whose value is undefined. */
  unfilteredLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  /** Overrides the selected option's label on the chip. */
  valueLabel?: string;
  onChange: (value: Value | undefined) => void;
};

/** A filter chip that opens a picker and displays the selected option. */
export function SelectChip<Value>({
  label,
  unfilteredLabel,
  options,
  value,
  valueLabel,
  onChange,
}: SelectChipProps<Value>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedLabel = valueLabel ?? options.find((option) => option.value === value)?.label;

  function handleSelect(selectedValue: Value | undefined): void {
    setIsPickerOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ChoiceChip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? unfilteredLabel}`}
        isSelected={value !== undefined}
        endIcon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={label}
          options={[{ value: undefined, label: unfilteredLabel }, ...options]}
          selectedValue={value}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
