import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { parseDecimal } from '@/lib/utils/parse-number';

import { formatPlainValue, InputField } from './InputField';
import type { FieldProps } from './use-form-field';

type NumberFieldProps<Input> = FieldProps<Input> & {
  maxFractionDigits?: number;
  /** The unit of measurement displayed after the number. */
  suffix?: string;
};

export function NumberField<Input>({
  maxFractionDigits = 0,
  suffix,
  ...fieldProps
}: NumberFieldProps<Input>): ReactElement {
  return (
    <InputField
      {...fieldProps}
      parseText={(text) => (text.trim() === '' ? null : (parseDecimal(text, maxFractionDigits) ?? text))}
      formatValue={formatPlainValue}
      inputProps={{
        inputMode: maxFractionDigits === 0 ? 'numeric' : 'decimal',
        selectTextOnFocus: true,
        trailing: suffix !== undefined && (
          <AppText tone="neutral" style={styles.suffix}>
            {suffix}
          </AppText>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({ suffix: { paddingLeft: 4, paddingRight: 13 } });
