import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CURRENCY_METADATA } from '@/lib/constants/currency-metadata';
import { usePreferences } from '@/lib/hooks/use-settings';
import { formatNumber } from '@/lib/utils/format-number';
import { parseMoney } from '@/lib/utils/parse-number';

import { formatPlainValue, InputField } from './InputField';
import type { FieldProps } from './use-form-field';

type MoneyFieldProps<Input> = FieldProps<Input> & {
  /** The value that blank text represents. */
  blankValue?: 0 | null;
};

export function MoneyField<Input>({
  blankValue = null,
  ...fieldProps
}: MoneyFieldProps<Input>): ReactElement {
  const { symbol } = CURRENCY_METADATA[usePreferences().currency];

  function formatValue(value: unknown): string {
    if (value === blankValue) return '';
    return typeof value === 'number' ? formatNumber(value) : formatPlainValue(value);
  }

  return (
    <InputField
      {...fieldProps}
      parseText={(text) => (text.trim() === '' ? blankValue : (parseMoney(text) ?? text))}
      formatValue={formatValue}
      inputProps={{
        inputMode: 'numeric',
        selectTextOnFocus: true,
        placeholder: formatPlainValue(blankValue),
        leading: (
          <AppText aria-hidden tone="neutral">
            {symbol}
          </AppText>
        ),
      }}
    />
  );
}
