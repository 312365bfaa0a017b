import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ChipField } from '@/components/form/ChipField';
import {
  type EntityForm,
  getFieldValue,
  setFieldValue,
  useFieldValue,
} from '@/components/form/use-entity-form';
import { TenancyUnitPicker } from '@/components/tenancies/TenancyUnitPicker';
import { EVENT_TYPE_METADATA } from '@/lib/constants/event-metadata';
import { isTenancyEventType } from '@/lib/domain/tenancy';
import { buildEnumOptions } from '@/lib/utils/select-options';
import type { Building } from '@/types/building';
import { EVENT_TYPES, type EventInput, type EventType, type TenancyEventType } from '@/types/event';

const TYPED_FIELD_NAMES = ['title', 'cost', 'counterpart', 'notes'] as const;

type EventTypeFieldProps = {
  form: EntityForm<EventInput>;
  buildings: readonly Building[];
  /** The type of the event being edited, or undefined for a new event. */
  storedType: EventType | undefined;
};

/** For a new event, a tenancy type asks for the unit and replaces this form with that type's own form. */
export function EventTypeField({ form, buildings, storedType }: EventTypeFieldProps): ReactElement {
  const buildingId = useFieldValue(form, 'buildingId');
  const unitId = useFieldValue(form, 'unitId');
  const [tenancyType, setTenancyType] = useState<TenancyEventType | null>(null);
  const types = EVENT_TYPES.filter(
    (type) => storedType === undefined || type === storedType || !isTenancyEventType(type),
  );

  function selectType(type: EventType): void {
    if (storedType === undefined && isTenancyEventType(type)) setTenancyType(type);
    else setFieldValue(form, 'type', type);
  }

  function openTenancyForm(formPath: string): void {
    setTenancyType(null);
    const hasTypedInput = TYPED_FIELD_NAMES.some((name) => getFieldValue(form, name) !== null);
    // Only typed input is worth the unsaved-changes dialog, which closeForm bypasses.
    if (hasTypedInput) router.replace(formPath);
    else form.closeForm(() => router.replace(formPath));
  }

  return (
    <>
      <ChipField
        form={form}
        name="type"
        label="Type"
        options={buildEnumOptions(types, EVENT_TYPE_METADATA)}
        onSelect={selectType}
      />
      {tenancyType !== null && (
        <TenancyUnitPicker
          type={tenancyType}
          buildings={buildings}
          initialBuildingId={buildingId}
          initialUnitId={unitId}
          onSelect={openTenancyForm}
          onClose={() => setTenancyType(null)}
        />
      )}
    </>
  );
}
