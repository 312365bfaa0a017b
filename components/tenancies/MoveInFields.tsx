import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { TextField } from '@/components/form/TextField';
import {
  type EntityForm,
  type FormValues,
  useEntityForm,
  useFieldValue,
} from '@/components/form/use-entity-form';
import { moveInInputSchema } from '@/lib/validations/tenancy';
import type { MoveInInput } from '@/types/tenancy';

const FIELD_ORDER = [
  'startDate',
  'rent',
  'commonFee',
  'deposit',
  'tenantName',
  'notes',
  'endDate',
  'moveOutReason',
] as const;

export function useMoveInForm(defaultValues: FormValues<MoveInInput>): EntityForm<MoveInInput> {
  return useEntityForm<MoveInInput>({ schema: moveInInputSchema, defaultValues, fieldOrder: FIELD_ORDER });
}

export function MoveInFields({ form }: { form: EntityForm<MoveInInput> }): ReactElement {
  const hasEndDate = useFieldValue(form, 'endDate') !== null;
  return (
    <>
      <FormSection>
        <DateField form={form} name="startDate" label="Move-in date" isRequired />
        <MoneyField form={form} name="rent" label="Monthly rent" isRequired />
        <FieldRow>
          <MoneyField form={form} name="commonFee" label="Common fee" blankValue={0} />
          <MoneyField form={form} name="deposit" label="Deposit" blankValue={0} />
        </FieldRow>
        <TextField form={form} name="tenantName" label="Tenant name" autoCapitalize="words" />
        <TextField form={form} name="notes" label="Notes" multiline />
      </FormSection>
      <FormSection>
        <DateField
          form={form}
          name="endDate"
          label="Move-out date"
          hint="Only for a tenancy that has ended, or has a known last day."
        />
        {hasEndDate && <TextField form={form} name="moveOutReason" label="Reason for leaving" />}
      </FormSection>
    </>
  );
}
