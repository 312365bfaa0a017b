import type { ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import type { EntityForm } from '@/components/form/use-entity-form';
import type { UnitInput } from '@/types/unit';

export const UNIT_ATTRIBUTE_ORDER = ['standardRent', 'layout', 'areaM2'] as const;
export const BLANK_UNIT_ATTRIBUTES = { standardRent: null, layout: null, areaM2: null };

/** The fields that the single-unit form and the batch form have in common. */
export function UnitAttributeFields<Input extends Omit<UnitInput, 'label'>>({
  form,
}: {
  form: EntityForm<Input>;
}): ReactElement {
  return (
    <>
      <MoneyField
        form={form}
        name="standardRent"
        label="Standard rent"
        isRequired
        hint="What you ask per month. Each move-in starts from it."
      />
      <FieldRow>
        <TextField
          form={form}
          name="layout"
          label="Floor plan"
          placeholder="1K, 2LDK…"
          autoCapitalize="characters"
        />
        <NumberField form={form} name="areaM2" label="Area" suffix="m²" maxFractionDigits={2} />
      </FieldRow>
    </>
  );
}
