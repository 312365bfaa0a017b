import { type ReactElement, useState } from 'react';

import type { SelectOption } from '@/types/presentation';

import { ChoiceChip } from './ChoiceChip';
import { OptionPicker } from './OptionPicker';

type PickerChipProps<Value> = {
  pickerTitle: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  /** Returns the chip's text for the label of the selected option. */
  formatLabel?: (optionLabel: string) => string;
  accessibilityLabel?: string;
  isHighlighted?: boolean;
  onChange: (value: Value) => void;
};

/** A chip that displays the selected option and opens a picker. */
export function PickerChip<Value>({
  pickerTitle,
  options,
  value,
  formatLabel = (optionLabel) => optionLabel,
  accessibilityLabel,
  isHighlighted,
  onChange,
}: PickerChipProps<Value>): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(selectedValue: Value): void {
    setIsPickerOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ChoiceChip
        label={formatLabel(options.find((option) => option.value === value)?.label ?? 'Choose…')}
        accessibilityLabel={accessibilityLabel}
        isSelected={isHighlighted}
        endIcon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={pickerTitle}
          options={options}
          selectedValue={value}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
