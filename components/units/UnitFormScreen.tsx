import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { TextField } from '@/components/form/TextField';
import { type EntityForm, type FormValues, useEntityForm } from '@/components/form/use-entity-form';
import { navigateBackPastDetail } from '@/components/screen/navigate-back';
import { DashedAddCard } from '@/components/ui/DashedAddCard';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useBuilding } from '@/lib/hooks/use-buildings';
import { useCountEvents } from '@/lib/hooks/use-events';
import { useCreateUnits, useDeleteUnit, useUnitDetail, useUpdateUnit } from '@/lib/hooks/use-units';
import { sumValues } from '@/lib/utils/collections';
import { formatCount } from '@/lib/utils/format-number';
import { describeDependents } from '@/lib/utils/format-row-counts';
import { unitInputSchema } from '@/lib/validations/unit';
import type { Building } from '@/types/building';
import type { UnitDetail } from '@/types/occupancy';
import type { UnitInput } from '@/types/unit';

import { getUnitBatchPath } from './unit-routes';
import { formatUnitLocation } from './unit-text';
import { BLANK_UNIT_ATTRIBUTES, UNIT_ATTRIBUTE_ORDER, UnitAttributeFields } from './UnitAttributeFields';

export function NewUnitScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <FormBoundary query={useBuilding(buildingId)} title="Add unit" subject="this building">
      {(building) => <NewUnitForm building={building} />}
    </FormBoundary>
  );
}

export function EditUnitScreen({ unitId }: { unitId: string }): ReactElement {
  return (
    <FormBoundary query={useUnitDetail(unitId)} title="Edit unit" subject="this unit">
      {(detail) => <EditUnitForm detail={detail} />}
    </FormBoundary>
  );
}

function NewUnitForm({ building }: { building: Building }): ReactElement {
  const form = useUnitForm({ label: null, ...BLANK_UNIT_ATTRIBUTES });
  const createUnits = useCreateUnits(building.id, 'Unit saved');

  async function handleSave(input: UnitInput): Promise<void> {
    await createUnits([input]);
    form.closeForm();
  }

  return (
    <FormScreen form={form} title="Add unit" subtitle={building.name} onSave={handleSave}>
      <UnitFields form={form} autoFocus />
      <DashedAddCard
        icon="view-grid-plus"
        title="Add several units"
        message="Whole floors at once, such as 101 to 305."
        onPress={() => router.replace(getUnitBatchPath(building.id))}
      />
    </FormScreen>
  );
}

function EditUnitForm({ detail }: { detail: UnitDetail }): ReactElement {
  const { unit, histories } = detail;
  const form = useUnitForm(unit);
  const updateUnit = useUpdateUnit(unit.id);
  const deleteUnit = useDeleteUnit();
  const countEvents = useCountEvents();

  async function handleSave(input: UnitInput): Promise<void> {
    await updateUnit(input);
    form.closeForm();
  }

  async function describeDeletion(): Promise<string> {
    const rentChanges = sumValues(histories, (history) => history.rentChanges.length);
    const eventCount = await countEvents({ unitId: unit.id });
    const retentionText =
      eventCount > 0 ? ` The building keeps the unit's ${formatCount(eventCount, 'record')}.` : '';
    return describeDependents({ tenancies: histories.length, rentChanges }) + retentionText;
  }

  async function handleDelete(): Promise<void> {
    await deleteUnit(unit.id);
    form.closeForm(navigateBackPastDetail);
  }

  return (
    <FormScreen
      form={form}
      title="Edit unit"
      subtitle={formatUnitLocation(detail)}
      actions={
        <DeleteButton
          accessibilityLabel="Delete unit"
          title={`Delete unit ${unit.label}?`}
          describeEffect={describeDeletion}
          onConfirm={handleDelete}
        />
      }
      onSave={handleSave}
    >
      <UnitFields form={form} />
    </FormScreen>
  );
}

function useUnitForm(defaultValues: FormValues<UnitInput>): EntityForm<UnitInput> {
  return useEntityForm<UnitInput>({
    schema: unitInputSchema,
    defaultValues,
    fieldOrder: ['label', ...UNIT_ATTRIBUTE_ORDER],
  });
}

function UnitFields({ form, autoFocus }: { form: EntityForm<UnitInput>; autoFocus?: boolean }): ReactElement {
  return (
    <FormSection>
      <TextField
        form={form}
        name="label"
        label="Unit label"
        placeholder="101, A, Shop…"
        isRequired
        autoFocus={autoFocus}
      />
      <UnitAttributeFields form={form} />
    </FormSection>
  );
}
