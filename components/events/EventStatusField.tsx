import { type ReactElement, useEffect, useState } from 'react';

import { SegmentedField } from '@/components/form/SegmentedField';
import { type EntityForm, setFieldValue, useFieldValue } from '@/components/form/use-entity-form';
import { EVENT_STATUS_METADATA } from '@/lib/constants/event-metadata';
import { useToday } from '@/lib/hooks/use-today';
import { buildEnumOptions } from '@/lib/utils/select-options';
import { dateSchema } from '@/lib/validations/fields';
import { EVENT_STATUSES, type EventInput, type EventStatus } from '@/types/event';

const STATUS_OPTIONS = buildEnumOptions(EVENT_STATUSES, EVENT_STATUS_METADATA);

type EventStatusFieldProps = {
  form: EntityForm<EventInput>;
  /** The status of the event being edited, or undefined for a new event. */
  storedStatus: EventStatus | undefined;
};

/** Until the user selects a status, a new event is open if its date is in the future and done otherwise. */
export function EventStatusField({ form, storedStatus }: EventStatusFieldProps): ReactElement {
  const today = useToday();
  const [isAutomatic, setIsAutomatic] = useState(storedStatus === undefined);
  const isFutureDate = (dateSchema.safeParse(useFieldValue(form, 'date')).data ?? today) > today;
  const isOpen = useFieldValue(form, 'status') === 'open';

  const doneHint = storedStatus === 'open' ? 'Check that the date above is the day it was done.' : undefined;

  useEffect(() => {
    if (isAutomatic && isOpen !== isFutureDate) setFieldValue(form, 'status', isFutureDate ? 'open' : 'done');
  }, [form, isAutomatic, isFutureDate, isOpen]);

  return (
    <SegmentedField
      form={form}
      name="status"
      label="Status"
      options={STATUS_OPTIONS}
      hint={isOpen ? 'Listed under Needs attention, and not yet counted as spent.' : doneHint}
      onValueChange={() => setIsAutomatic(false)}
    />
  );
}
