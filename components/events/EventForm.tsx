import type { ReactElement } from 'react';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSection } from '@/components/form/FormSection';
import { MoneyField } from '@/components/form/MoneyField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import {
  type EntityForm,
  type FormValues,
  setFieldValue,
  useEntityForm,
  useFieldValue,
} from '@/components/form/use-entity-form';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { COST_CATEGORY_METADATA } from '@/lib/constants/event-metadata';
import { getDefaultCostCategory } from '@/lib/domain/event-rules';
import { useDeleteEvent, useSaveEvent } from '@/lib/hooks/use-events';
import { buildBuildingOptions, buildEnumOptions } from '@/lib/utils/select-options';
import { eventInputSchema } from '@/lib/validations/event';
import type { Building } from '@/types/building';
import { type BuildingEvent, COST_CATEGORIES, type EventInput } from '@/types/event';

import { CounterpartField } from './CounterpartField';
import { EventStatusField } from './EventStatusField';
import { EventSubjectFields } from './EventSubjectFields';
import { EventTypeField } from './EventTypeField';

const FIELD_ORDER = [
  'type',
  'buildingId',
  'title',
  'date',
  'cost',
  'costCategory',
  'status',
  'unitId',
  'equipmentId',
  'isReplacement',
  'counterpart',
  'notes',
] as const;
const COST_CATEGORY_OPTIONS = buildEnumOptions(COST_CATEGORIES, COST_CATEGORY_METADATA);

type EventFormProps = {
  buildings: readonly Building[];
  defaultValues: FormValues<EventInput>;
  /** The event being edited. */
  event?: BuildingEvent;
  /** Enables "Save and add another". It must remount the form. */
  onAddAnother?: (savedInput: EventInput) => void;
};

export function EventForm({ buildings, defaultValues, event, onAddAnother }: EventFormProps): ReactElement {
  const form = useEntityForm<EventInput>({
    schema: eventInputSchema,
    defaultValues,
    fieldOrder: FIELD_ORDER,
  });
  const saveEvent = useSaveEvent(event?.id);
  const deleteEvent = useDeleteEvent();
  // A form opened for an inspection or an item of equipment displays the equipment without scrolling.
  const isSubjectFirst = defaultValues.equipmentId !== null || defaultValues.type === 'inspection';

  async function handleSave(input: EventInput, navigateAway?: () => void): Promise<void> {
    await saveEvent(input);
    form.closeForm(navigateAway);
  }

  async function handleDelete(eventId: string): Promise<void> {
    await deleteEvent(eventId);
    form.closeForm();
  }

  function clearBuildingReferences(): void {
    setFieldValue(form, 'unitId', null);
    setFieldValue(form, 'equipmentId', null);
  }

  return (
    <FormScreen
      form={form}
      title={event ? 'Edit record' : 'Add record'}
      subtitle="What happened, and what it cost"
      actions={
        event && (
          <DeleteButton
            accessibilityLabel="Delete record"
            title="Delete this record?"
            describeEffect={() => `Only “${event.title}” is deleted.`}
            onConfirm={() => handleDelete(event.id)}
          />
        )
      }
      onSave={handleSave}
      secondaryAction={
        onAddAnother && {
          label: 'Save and add another',
          onSave: (input: EventInput) => handleSave(input, () => onAddAnother(input)),
        }
      }
    >
      <FormSection>
        <EventTypeField form={form} buildings={buildings} storedType={event?.type} />
        <SelectField
          form={form}
          name="buildingId"
          label="Building"
          isRequired
          options={buildBuildingOptions(buildings)}
          onValueChange={clearBuildingReferences}
        />
        <TextField form={form} name="title" label="Title" isRequired />
        {isSubjectFirst && <EventSubjectFields form={form} />}
        <FieldRow>
          <DateField form={form} name="date" label="Date" isRequired />
          <MoneyField form={form} name="cost" label="Cost" />
        </FieldRow>
        <CostCategoryField form={form} />
        <EventStatusField form={form} storedStatus={event?.status} />
      </FormSection>
      <FormSection>
        {!isSubjectFirst && <EventSubjectFields form={form} />}
        <CounterpartField form={form} />
        <TextField form={form} name="notes" label="Notes" multiline />
      </FormSection>
    </FormScreen>
  );
}

function CostCategoryField({ form }: { form: EntityForm<EventInput> }): ReactElement | null {
  const type = useFieldValue(form, 'type');
  const cost = useFieldValue(form, 'cost');
  if (cost === null) return null;
  return (
    <SelectField
      form={form}
      name="costCategory"
      label="Cost category"
      options={COST_CATEGORY_OPTIONS}
      fallbackValue={getDefaultCostCategory(type)}
    />
  );
}
