import { type ReactElement, useState } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { FormBoundary } from '@/components/form/FormBoundary';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { NumberField } from '@/components/form/NumberField';
import { useEntityForm, useFieldValue } from '@/components/form/use-entity-form';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { MAX_UNITS_PER_BUILDING } from '@/lib/constants/limits';
import { generateUnitLabels } from '@/lib/domain/unit-rules';
import { useBuildingOverview } from '@/lib/hooks/use-buildings';
import { useCreateUnits } from '@/lib/hooks/use-units';
import { formatCount } from '@/lib/utils/format-number';
import { showErrorToast } from '@/lib/utils/toasts';
import { unitBatchInputSchema } from '@/lib/validations/unit';
import type { BuildingOverview } from '@/types/occupancy';
import type { UnitBatchInput } from '@/types/unit';

import { BLANK_UNIT_ATTRIBUTES, UNIT_ATTRIBUTE_ORDER, UnitAttributeFields } from './UnitAttributeFields';
import { UnitBatchPreview } from './UnitBatchPreview';

// Exceeds the unit limit so that a slightly larger batch can be reduced by excluding units.
const MAX_PREVIEW_LABEL_COUNT = MAX_UNITS_PER_BUILDING + 100;

export function UnitBatchScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <FormBoundary query={useBuildingOverview(buildingId)} title="Add several units" subject="this building">
      {(overview) => <UnitBatchForm overview={overview} />}
    </FormBoundary>
  );
}

function UnitBatchForm({ overview: { building, units } }: { overview: BuildingOverview }): ReactElement {
  const form = useEntityForm<UnitBatchInput>({
    schema: unitBatchInputSchema,
    defaultValues: { floorCount: building.floors, unitsPerFloor: null, ...BLANK_UNIT_ATTRIBUTES },
    fieldOrder: ['floorCount', 'unitsPerFloor', ...UNIT_ATTRIBUTE_ORDER],
  });
  const createUnits = useCreateUnits(building.id, 'Units saved');
  const [excludedLabels, setExcludedLabels] = useState<string[]>([]);

  const { shape } = unitBatchInputSchema;
  const floorCount = shape.floorCount.safeParse(useFieldValue(form, 'floorCount')).data ?? 0;
  const unitsPerFloor = shape.unitsPerFloor.safeParse(useFieldValue(form, 'unitsPerFloor')).data ?? 0;
  const labelsByFloor = generateUnitLabels(floorCount, unitsPerFloor, units);
  const labels = labelsByFloor.flat();
  const includedLabels = labels.filter((label) => !excludedLabels.includes(label));
  const existingLabelCount = floorCount * unitsPerFloor - labels.length;
  const availableUnitCount = MAX_UNITS_PER_BUILDING - units.length;

  function toggleLabel(label: string): void {
    setExcludedLabels((current) =>
      current.includes(label) ? current.filter((other) => other !== label) : [...current, label],
    );
  }

  async function handleSave({ layout, areaM2, standardRent }: UnitBatchInput): Promise<void> {
    if (includedLabels.length === 0) {
      showErrorToast('The preview has no units to add.');
      return;
    }
    await createUnits(includedLabels.map((label) => ({ label, layout, areaM2, standardRent })));
    form.closeForm();
  }

  return (
    <FormScreen form={form} title="Add several units" subtitle={building.name} onSave={handleSave}>
      <FormSection>
        <FieldRow>
          <NumberField form={form} name="floorCount" label="Floors" isRequired />
          <NumberField form={form} name="unitsPerFloor" label="Units per floor" isRequired />
        </FieldRow>
        <UnitAttributeFields form={form} />
      </FormSection>
      <Section title="Preview" detail={`${formatCount(includedLabels.length, 'unit')} to add`}>
        {floorCount * unitsPerFloor === 0 && (
          <AppText tone="neutral">Enter the floors and units per floor to see the units here.</AppText>
        )}
        {existingLabelCount > 0 && (
          <AppText tone="neutral">
            Leaves out {formatCount(existingLabelCount, 'unit')} that this building already has.
          </AppText>
        )}
        {includedLabels.length > availableUnitCount && (
          <AppText tone="danger">
            A building can have up to {MAX_UNITS_PER_BUILDING} units, so there is room for{' '}
            {availableUnitCount} more.
          </AppText>
        )}
        {labels.length > 0 && labels.length <= MAX_PREVIEW_LABEL_COUNT && (
          <UnitBatchPreview
            labelsByFloor={labelsByFloor}
            excludedLabels={excludedLabels}
            onToggleLabel={toggleLabel}
          />
        )}
      </Section>
    </FormScreen>
  );
}
