import { type ReactElement, useState } from 'react';

import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import type { FormValues } from '@/components/form/use-entity-form';
import { navigateBack, navigateBackPastDetail } from '@/components/screen/navigate-back';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { useBuilding } from '@/lib/hooks/use-buildings';
import {
  useCreateEquipment,
  useDeleteEquipment,
  useEquipmentDetail,
  useUpdateEquipment,
} from '@/lib/hooks/use-equipment';
import { useCountEvents } from '@/lib/hooks/use-events';
import { formatCount } from '@/lib/utils/format-number';
import type { Building } from '@/types/building';
import type { EquipmentDetail, EquipmentInput } from '@/types/equipment';

import { EquipmentFields, useEquipmentForm } from './EquipmentFields';
import { PresetSection } from './PresetSection';

const BLANK_EQUIPMENT: FormValues<EquipmentInput> = {
  name: null,
  category: 'other',
  unitId: null,
  installedDate: null,
  expectedLifeYears: null,
  manualInspectedDate: null,
  inspectionCycleMonths: null,
  replacementCost: null,
  notes: null,
};

export function NewEquipmentScreen({ buildingId }: { buildingId: string }): ReactElement {
  const [entry, setEntry] = useState({ savedCount: 0, defaultValues: BLANK_EQUIPMENT });
  return (
    <FormBoundary query={useBuilding(buildingId)} title="Add equipment" subject="this building">
      {(building) => (
        <NewEquipmentForm
          key={entry.savedCount}
          defaultValues={entry.defaultValues}
          building={building}
          onAddAnother={({ category }) =>
            setEntry({ savedCount: entry.savedCount + 1, defaultValues: { ...BLANK_EQUIPMENT, category } })
          }
        />
      )}
    </FormBoundary>
  );
}

type EditOrigin = { isOpenedFromDetail: boolean };

export function EditEquipmentScreen({
  equipmentId,
  isOpenedFromDetail,
}: EditOrigin & { equipmentId: string }): ReactElement {
  return (
    <FormBoundary query={useEquipmentDetail(equipmentId)} title="Edit equipment" subject="this equipment">
      {(equipment) => <EditEquipmentForm equipment={equipment} isOpenedFromDetail={isOpenedFromDetail} />}
    </FormBoundary>
  );
}

type NewEquipmentFormProps = {
  building: Building;
  defaultValues: FormValues<EquipmentInput>;
  onAddAnother: (savedInput: EquipmentInput) => void;
};

function NewEquipmentForm({ building, defaultValues, onAddAnother }: NewEquipmentFormProps): ReactElement {
  const form = useEquipmentForm(defaultValues);
  const createEquipment = useCreateEquipment(building.id);

  async function handleSave(input: EquipmentInput, navigateAway?: () => void): Promise<void> {
    await createEquipment(input);
    form.closeForm(navigateAway);
  }

  return (
    <FormScreen
      form={form}
      title="Add equipment"
      subtitle={building.name}
      onSave={handleSave}
      secondaryAction={{
        label: 'Save and add another',
        onSave: (input) => handleSave(input, () => onAddAnother(input)),
      }}
    >
      <PresetSection form={form} />
      <EquipmentFields form={form} buildingId={building.id} />
    </FormScreen>
  );
}

function EditEquipmentForm({
  equipment,
  isOpenedFromDetail,
}: EditOrigin & { equipment: EquipmentDetail }): ReactElement {
  const form = useEquipmentForm(equipment);
  const updateEquipment = useUpdateEquipment(equipment.id);
  const deleteEquipment = useDeleteEquipment();
  const countEvents = useCountEvents();
  const { lastInspectedDate, manualInspectedDate } = equipment;

  async function handleSave(input: EquipmentInput): Promise<void> {
    await updateEquipment(input);
    form.closeForm();
  }

  async function describeDeletion(): Promise<string> {
    return `The building keeps its ${formatCount(await countEvents({ equipmentId: equipment.id }), 'record')}.`;
  }

  async function handleDelete(): Promise<void> {
    await deleteEquipment(equipment.id);
    form.closeForm(isOpenedFromDetail ? navigateBackPastDetail : navigateBack);
  }

  return (
    <FormScreen
      form={form}
      title="Edit equipment"
      subtitle={equipment.buildingName}
      actions={
        <DeleteButton
          accessibilityLabel="Delete equipment"
          title={`Delete ${equipment.name}?`}
          describeEffect={describeDeletion}
          onConfirm={handleDelete}
        />
      }
      onSave={handleSave}
    >
      <EquipmentFields
        form={form}
        buildingId={equipment.buildingId}
        recordedInspectionDate={lastInspectedDate === manualInspectedDate ? null : lastInspectedDate}
      />
    </FormScreen>
  );
}
