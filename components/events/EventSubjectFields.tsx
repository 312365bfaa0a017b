import type { ReactElement } from 'react';

import { formatEquipmentName } from '@/components/equipment/equipment-text';
import { FieldRow } from '@/components/form/FieldRow';
import { SelectField } from '@/components/form/SelectField';
import { SwitchField } from '@/components/form/SwitchField';
import { type EntityForm, useFieldValue } from '@/components/form/use-entity-form';
import { SectionFallback } from '@/components/screen/SectionFallback';
import { UnitSelectField } from '@/components/units/UnitSelectField';
import { canBeReplacement } from '@/lib/domain/event-rules';
import { useBuildingEquipment } from '@/lib/hooks/use-equipment';
import { sortByLabel } from '@/lib/utils/collections';
import type { EventInput } from '@/types/event';

type FormProps = { form: EntityForm<EventInput> };

/** The fields whose options depend on the selected building. */
export function EventSubjectFields({ form }: FormProps): ReactElement | null {
  const buildingId = useFieldValue(form, 'buildingId');
  const type = useFieldValue(form, 'type');
  const equipmentId = useFieldValue(form, 'equipmentId');
  if (!buildingId) return null;
  return (
    <>
      <FieldRow>
        <UnitSelectField form={form} buildingId={buildingId} />
        <EquipmentSelectField form={form} buildingId={buildingId} />
      </FieldRow>
      {canBeReplacement({ type, equipmentId }) && (
        <SwitchField
          form={form}
          name="isReplacement"
          label="Replaced with a new one"
          hint="Restarts its age and inspection cycle."
        />
      )}
    </>
  );
}

function EquipmentSelectField({ form, buildingId }: FormProps & { buildingId: string }): ReactElement {
  const query = useBuildingEquipment(buildingId);
  if (query.isError) return <SectionFallback query={query} subject="the equipment" />;
  const items = query.data?.items ?? [];
  const options = sortByLabel(items, formatEquipmentName).map((item) => ({
    value: item.id,
    label: formatEquipmentName(item),
  }));
  return <SelectField form={form} name="equipmentId" label="Equipment" nullLabel="None" options={options} />;
}
