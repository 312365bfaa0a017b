import type { ReactElement } from 'react';

import { FieldRow } from '@/components/form/FieldRow';
import { type EntityForm, useFieldValue } from '@/components/form/use-entity-form';
import { UnitSelectField } from '@/components/units/UnitSelectField';
import type { EventInput } from '@/types/event';

/** The fields whose options depend on the selected building. */
export function EventSubjectFields({ form }: { form: EntityForm<EventInput> }): ReactElement | null {
  const buildingId = useFieldValue(form, 'buildingId');
  if (!buildingId) return null;
  return (
    <FieldRow>
      <UnitSelectField form={form} buildingId={buildingId} />
    </FieldRow>
  );
}
