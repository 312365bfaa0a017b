import type { ReactElement } from 'react';

import { DividedCard } from './AppCard';
import { OptionRow } from './OptionRow';
import { type OptionPickerProps, SearchablePicker } from './SearchablePicker';
import { Sheet } from './Sheet';

const MAX_SHEET_OPTION_COUNT = 9;

/**
 * A single-choice picker that is open while it is mounted: a sheet for a few options, otherwise a
 * searchable modal screen. Both `onSelect` and `onClose` must unmount it.
 */
export function OptionPicker<Value>(props: OptionPickerProps<Value>): ReactElement {
  const { title, options, selectedValue, onSelect, onClose } = props;
  if (options.length > MAX_SHEET_OPTION_COUNT) return <SearchablePicker {...props} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <DividedCard>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </DividedCard>
    </Sheet>
  );
}
