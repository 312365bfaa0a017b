import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { type EntityForm, type FormValues, useEntityForm } from '@/components/form/use-entity-form';
import { UnitSelectField } from '@/components/units/UnitSelectField';
import { EQUIPMENT_CATEGORY_METADATA } from '@/lib/constants/equipment-metadata';
import { formatDate } from '@/lib/utils/format-date';
import { buildEnumOptions } from '@/lib/utils/select-options';
import { equipmentInputSchema } from '@/lib/validations/equipment';
import type { IsoDate } from '@/types/common';
import { EQUIPMENT_CATEGORIES, type EquipmentInput } from '@/types/equipment';

const FIELD_ORDER = [
  'name',
  'category',
  'unitId',
  'installedDate',
  'expectedLifeYears',
  'manualInspectedDate',
  'inspectionCycleMonths',
  'replacementCost',
  'notes',
] as const;
const CATEGORY_OPTIONS = buildEnumOptions(EQUIPMENT_CATEGORIES, EQUIPMENT_CATEGORY_METADATA);

export function useEquipmentForm(defaultValues: FormValues<EquipmentInput>): EntityForm<EquipmentInput> {
  return useEntityForm<EquipmentInput>({
    schema: equipmentInputSchema,
    defaultValues,
    fieldOrder: FIELD_ORDER,
  });
}

type EquipmentFieldsProps = {
  form: EntityForm<EquipmentInput>;
  buildingId: string;
  /** The date of a done inspection that is later than `manualInspectedDate`. */
  recordedInspectionDate?: IsoDate | null;
};

export function EquipmentFields({
  form,
  buildingId,
  recordedInspectionDate,
}: EquipmentFieldsProps): ReactElement {
  return (
    <>
      <FormSection>
        <TextField form={form} name="name" label="Name" isRequired />
        <FieldRow>
          <SelectField form={form} name="category" label="Category" options={CATEGORY_OPTIONS} />
          <UnitSelectField form={form} buildingId={buildingId} />
        </FieldRow>
        <FieldRow>
          <DateField form={form} name="installedDate" label="Installed date" />
          <NumberField form={form} name="expectedLifeYears" label="Expected life" suffix="years" />
        </FieldRow>
        <FieldRow>
          <DateField
            form={form}
            name="manualInspectedDate"
            label="Last inspected"
            hint={
              recordedInspectionDate
                ? `Your records have one on ${formatDate(recordedInspectionDate)}. The later date counts.`
                : undefined
            }
          />
          <NumberField form={form} name="inspectionCycleMonths" label="Inspection cycle" suffix="months" />
        </FieldRow>
      </FormSection>
      <FormSection>
        <MoneyField
          form={form}
          name="replacementCost"
          label="Replacement cost"
          hint="What a new one costs today. Used for the repair forecast."
        />
        <TextField
          form={form}
          name="notes"
          label="Notes"
          placeholder="Maker, model, where to find it…"
          multiline
        />
      </FormSection>
    </>
  );
}
