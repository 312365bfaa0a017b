import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';
import type { SelectOption } from '@/types/presentation';

import { ChoiceChip } from './ChoiceChip';
import { PickerChip } from './PickerChip';
import { useIsLayoutStacked } from './TextScaleProvider';

// With large text, more chips than this would fill the viewport.
const MAX_STACKED_CHIP_COUNT = 5;

type ChipGroupProps<Value> = {
  label: string;
  options: readonly (SelectOption<Value> & { count?: number })[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A single choice among chips, or one `PickerChip` if they would take too much space. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>): ReactElement {
  const isStacked = useIsLayoutStacked();
  if (isStacked && options.length > MAX_STACKED_CHIP_COUNT) {
    return (
      <View role="group" aria-label={label} style={layoutStyles.wrapRow}>
        <PickerChip pickerTitle={label} options={options} value={value} isHighlighted onChange={onChange} />
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={layoutStyles.wrapRow}>
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          count={option.count}
          accessibilityLabel={option.count === undefined ? option.label : `${option.label} ${option.count}`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
