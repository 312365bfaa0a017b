import { type ReactElement, useState } from 'react';

import { OptionPicker } from '@/components/ui/OptionPicker';
import { ValueRow } from '@/components/ui/ValueRow';
import { CURRENCY_METADATA } from '@/lib/constants/currency-metadata';
import { usePreferences, useUpdatePreferences } from '@/lib/hooks/use-settings';
import { formatCount, formatMoney } from '@/lib/utils/format-number';
import { reportWriteError } from '@/lib/utils/toasts';
import { CURRENCIES, type Currency } from '@/types/settings';

import { DueSoonDialog } from './DueSoonDialog';
import { TitledCard } from './TitledCard';

const EXAMPLE_AMOUNT = 60_000;
const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: CURRENCY_METADATA[currency].label,
  description: formatMoney(EXAMPLE_AMOUNT, currency),
}));

export function PreferencesCard(): ReactElement {
  const { currency, dueSoonDays } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [editedField, setEditedField] = useState<'currency' | 'dueSoonDays' | null>(null);
  const closeEditor = (): void => setEditedField(null);

  function selectCurrency(selectedCurrency: Currency): void {
    closeEditor();
    updatePreferences({ currency: selectedCurrency }).catch(reportWriteError);
  }

  return (
    <>
      <TitledCard title="Preferences">
        <ValueRow
          title="Currency display"
          subtitle="Changes the symbol only"
          value={`${CURRENCY_METADATA[currency].symbol} ${CURRENCY_METADATA[currency].label}`}
          icon="cash-multiple"
          tone="success"
          endIcon="chevron-right"
          onPress={() => setEditedField('currency')}
        />
        <ValueRow
          title="Due-soon window"
          subtitle="Notice before inspections"
          value={formatCount(dueSoonDays, 'day')}
          icon="clock-alert-outline"
          tone="warning"
          endIcon="chevron-right"
          onPress={() => setEditedField('dueSoonDays')}
        />
      </TitledCard>
      {editedField === 'currency' && (
        <OptionPicker
          title="Currency display"
          options={CURRENCY_OPTIONS}
          selectedValue={currency}
          onSelect={selectCurrency}
          onClose={closeEditor}
        />
      )}
      {editedField === 'dueSoonDays' && <DueSoonDialog onClose={closeEditor} />}
    </>
  );
}
