import { type ReactElement, useState } from 'react';

import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { OptionPicker } from '@/components/ui/OptionPicker';
import type { SelectOption } from '@/types/presentation';

type PickerChipProps<Value> = {
  pickerTitle: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  /** Returns the chip's text for the label of the selected option. */
  formatLabel?: (optionLabel: string) => string;
  isHighlighted?: boolean;
  onChange: (value: Value) => void;
};

/** Unlike `SelectChip`, a filter, it has no option that clears the value. */
export function PickerChip<Value>({
  pickerTitle,
  options,
  value,
  formatLabel = (optionLabel) => optionLabel,
  isHighlighted,
  onChange,
}: PickerChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = formatLabel(options.find((option) => option.value === value)?.label ?? 'Choose…');
  return (
    <>
      <ChoiceChip
        label={label}
        isSelected={isHighlighted}
        endIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionPicker
          title={pickerTitle}
          options={options}
          selectedValue={value}
          onSelect={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
