import type { ReactElement } from 'react';

import { ChipField } from '@/components/form/ChipField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import {
  type EntityForm,
  type FormValues,
  setFieldValue,
  useEntityForm,
  useFieldValue,
} from '@/components/form/use-entity-form';
import { navigateBackPastDetail } from '@/components/screen/navigate-back';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { OWNERSHIP_METADATA, STRUCTURE_METADATA } from '@/lib/constants/building-metadata';
import { useBuilding, useSaveBuilding } from '@/lib/hooks/use-buildings';
import { buildEnumOptions } from '@/lib/utils/select-options';
import { buildingInputSchema } from '@/lib/validations/building';
import { type Building, type BuildingInput, OWNERSHIP_STATUSES, STRUCTURES } from '@/types/building';

import { useBuildingDeletion } from './use-building-deletion';

const BLANK_BUILDING: FormValues<BuildingInput> = {
  name: null,
  address: null,
  structure: 'other',
  yearBuilt: null,
  floors: null,
  ownershipStatus: 'owned',
  soldDate: null,
  purchaseDate: null,
  purchasePrice: null,
  acquisitionCosts: null,
  notes: null,
};
const FIELD_ORDER = [
  'name',
  'address',
  'structure',
  'yearBuilt',
  'floors',
  'ownershipStatus',
  'soldDate',
  'purchaseDate',
  'purchasePrice',
  'acquisitionCosts',
  'notes',
] as const;
const STRUCTURE_OPTIONS = buildEnumOptions(STRUCTURES, STRUCTURE_METADATA);
const OWNERSHIP_OPTIONS = OWNERSHIP_STATUSES.map((value) => ({
  value,
  label: OWNERSHIP_METADATA[value].label,
}));

type FormProps = { form: EntityForm<BuildingInput> };

export function EditBuildingScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <FormBoundary query={useBuilding(buildingId)} title="Edit building" subject="this building">
      {(building) => <BuildingFormScreen building={building} />}
    </FormBoundary>
  );
}

export function BuildingFormScreen({ building }: { building?: Building }): ReactElement {
  const form = useEntityForm<BuildingInput>({
    schema: buildingInputSchema,
    defaultValues: building ?? BLANK_BUILDING,
    fieldOrder: FIELD_ORDER,
  });
  const saveBuilding = useSaveBuilding(building?.id);

  async function handleSave(input: BuildingInput): Promise<void> {
    await saveBuilding(input);
    form.closeForm();
  }

  return (
    <FormScreen
      form={form}
      title={building ? 'Edit building' : 'Add building'}
      subtitle={building?.name ?? 'A name is enough to start. The rest can wait.'}
      actions={building && <DeleteBuildingButton building={building} form={form} />}
      onSave={handleSave}
    >
      <FormSection>
        <TextField
          form={form}
          name="name"
          label="Name"
          isRequired
          autoCapitalize="words"
          autoFocus={!building}
        />
        <TextField form={form} name="address" label="Address" autoCapitalize="words" />
        <ChipField form={form} name="structure" label="Structure" options={STRUCTURE_OPTIONS} />
        <FieldRow>
          <NumberField form={form} name="yearBuilt" label="Year built" />
          <NumberField form={form} name="floors" label="Floors" />
        </FieldRow>
      </FormSection>
      <FormSection>
        <OwnershipFields form={form} />
        <DateField form={form} name="purchaseDate" label="Purchase date" />
        <MoneyField
          form={form}
          name="purchasePrice"
          label="Purchase price"
          hint="Used for the gross yield."
        />
        <MoneyField
          form={form}
          name="acquisitionCosts"
          label="Acquisition costs"
          hint="Agent's fee, taxes and registration."
        />
      </FormSection>
      <FormSection>
        <TextField form={form} name="notes" label="Notes" multiline />
      </FormSection>
    </FormScreen>
  );
}

function OwnershipFields({ form }: FormProps): ReactElement {
  const ownershipStatus = useFieldValue(form, 'ownershipStatus');
  return (
    <>
      <SegmentedField
        form={form}
        name="ownershipStatus"
        label="Ownership"
        options={OWNERSHIP_OPTIONS}
        hint={
          ownershipStatus === 'owned'
            ? undefined
            : 'Listed apart, and left out of your totals and Needs attention. Its records stay.'
        }
        onValueChange={() => setFieldValue(form, 'soldDate', null)}
      />
      {ownershipStatus === 'sold' && <DateField form={form} name="soldDate" label="Date sold" isRequired />}
    </>
  );
}

function DeleteBuildingButton({ building, form }: FormProps & { building: Building }): ReactElement {
  const deletion = useBuildingDeletion(building, () => form.closeForm(navigateBackPastDetail));
  return <DeleteButton accessibilityLabel="Delete building" {...deletion} />;
}
