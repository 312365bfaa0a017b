import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { FormDialog } from '@/components/form/FormDialog';
import { MoneyField } from '@/components/form/MoneyField';
import { useEntityForm } from '@/components/form/use-entity-form';
import { useMarkEventDone } from '@/lib/hooks/use-events';
import { useToday } from '@/lib/hooks/use-today';
import { eventInputSchema } from '@/lib/validations/event';
import type { BuildingEvent } from '@/types/event';

const completionSchema = eventInputSchema.pick({ date: true, cost: true });

export function MarkDoneDialog({
  event,
  onClose,
}: {
  event: BuildingEvent;
  onClose: () => void;
}): ReactElement {
  const form = useEntityForm({
    schema: completionSchema,
    defaultValues: { date: useToday(), cost: event.cost },
    fieldOrder: ['date', 'cost'],
  });
  const markEventDone = useMarkEventDone(event.id);
  return (
    <FormDialog
      form={form}
      title={event.title}
      submitLabel="Mark done"
      onClose={onClose}
      onSave={async (completion) => {
        await markEventDone(completion);
        onClose();
      }}
    >
      <DateField form={form} name="date" label="Done on" isRequired />
      <MoneyField form={form} name="cost" label="Cost" />
    </FormDialog>
  );
}
