import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { InlineIconButton } from '@/components/ui/InlineIconButton';
import { MIN_DATE } from '@/lib/constants/limits';
import { getMaxEntryDate } from '@/lib/domain/date-limit';
import { useToday } from '@/lib/hooks/use-today';
import { useServices } from '@/lib/services/services-context';
import { parseDate } from '@/lib/utils/parse-date';
import type { IsoDate } from '@/types/common';

import { formatPlainValue, InputField } from './InputField';
import { setFieldValue, useFieldValue } from './use-entity-form';
import type { FieldProps } from './use-form-field';

// Both keyboards have digits and a hyphen.
const DATE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function DateField<Input>(fieldProps: FieldProps<Input>): ReactElement {
  const { form, name, label } = fieldProps;
  const { DatePicker } = useServices();
  const today = useToday();
  const value = useFieldValue(form, name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(date: IsoDate): void {
    setIsPickerOpen(false);
    setFieldValue(form, name, date);
  }

  return (
    <>
      <InputField
        {...fieldProps}
        parseText={(text) => (text.trim() === '' ? null : (parseDate(text) ?? text))}
        formatValue={formatPlainValue}
        inputProps={{
          placeholder: 'yyyy-mm-dd',
          keyboardType: DATE_KEYBOARD_TYPE,
          autoCorrect: false,
          selectTextOnFocus: true,
          trailing: (
            <InlineIconButton
              icon="calendar-blank-outline"
              accessibilityLabel={`Open calendar: ${label}`}
              onPress={() => setIsPickerOpen(true)}
            />
          ),
        }}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={parseDate(formatPlainValue(value)) ?? today}
          minDate={MIN_DATE}
          maxDate={getMaxEntryDate(today)}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
