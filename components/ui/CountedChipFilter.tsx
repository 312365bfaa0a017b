import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layout-styles';

import { ChoiceChip } from './ChoiceChip';

type CountedChipFilterProps<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; count: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function CountedChipFilter<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: CountedChipFilterProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={layoutStyles.wrapRow}>
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          role="radio"
          label={option.label}
          count={option.count}
          accessibilityLabel={`${option.label} ${option.count}`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
