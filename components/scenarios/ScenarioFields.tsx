import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { setFieldValue } from '@/components/form/use-entity-form';
import { DeferredContent } from '@/components/screen/DeferredContent';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';

import type { ScenarioFormProps } from './use-scenario-form';

export function ScenarioFields({
  form,
  lastYearSpending = 0,
}: ScenarioFormProps & { lastYearSpending?: number }): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <DeferredContent>
      <FormSection>
        <TextField form={form} name="name" label="Name" isRequired />
      </FormSection>
      <FormSection title="Income and expenses" icon="cash-multiple">
        <MoneyField
          form={form}
          name="annualRentFull"
          label="Annual rent when full"
          termId="annual-rent-full"
          isRequired
          hint="Rent and common fees with every unit let."
        />
        <NumberField
          form={form}
          name="vacancyRatePct"
          label="Vacancy rate"
          isRequired
          suffix="%"
          maxFractionDigits={3}
        />
        <View>
          <MoneyField
            form={form}
            name="annualOpex"
            label="Annual operating expenses"
            isRequired
            hint="Repairs, taxes, insurance and management."
          />
          {lastYearSpending > 0 && (
            <View style={layoutStyles.wrapRow}>
              <ChoiceChip
                icon="history"
                label={`Use last year’s spending: ${formatMoney(lastYearSpending)}`}
                onPress={() => setFieldValue(form, 'annualOpex', lastYearSpending)}
              />
            </View>
          )}
        </View>
      </FormSection>
      <FormSection title="Purchase" icon="home-outline">
        <MoneyField form={form} name="price" label="Price" isRequired />
        <MoneyField
          form={form}
          name="costs"
          label="Costs"
          blankValue={0}
          hint="Acquisition costs, and any works you are weighing."
        />
      </FormSection>
      <FormSection title="Loan" icon="bank-outline">
        <MoneyField form={form} name="loanAmount" label="Loan amount" blankValue={0} />
        <FieldRow>
          <NumberField
            form={form}
            name="interestPct"
            label="Interest"
            isRequired
            suffix="%"
            maxFractionDigits={3}
          />
          <NumberField form={form} name="termYears" label="Term" isRequired suffix="years" />
        </FieldRow>
      </FormSection>
    </DeferredContent>
  );
}
