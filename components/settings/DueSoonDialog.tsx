import type { ReactElement } from 'react';

import { FormDialog } from '@/components/form/FormDialog';
import { NumberField } from '@/components/form/NumberField';
import { useEntityForm } from '@/components/form/use-entity-form';
import { AppText } from '@/components/ui/AppText';
import { usePreferences, useUpdatePreferences } from '@/lib/hooks/use-settings';
import { preferencesSchema } from '@/lib/validations/settings';

const dueSoonSchema = preferencesSchema.pick({ dueSoonDays: true });

export function DueSoonDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { dueSoonDays } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const form = useEntityForm({
    schema: dueSoonSchema,
    defaultValues: { dueSoonDays },
    fieldOrder: ['dueSoonDays'],
  });

  async function saveWindow(changes: { dueSoonDays: number }): Promise<void> {
    await updatePreferences(changes);
    onClose();
  }

  return (
    <FormDialog form={form} title="Due-soon window" submitLabel="Save" onSave={saveWindow} onClose={onClose}>
      <AppText tone="neutral">
        The health check marks an inspection as due soon this many days before its date.
      </AppText>
      <NumberField form={form} name="dueSoonDays" label="Days of notice" suffix="days" isRequired />
    </FormDialog>
  );
}
