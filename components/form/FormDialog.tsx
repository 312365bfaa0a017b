import type { ReactElement, ReactNode } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { FlexibleRow } from '@/components/ui/FlexibleRow';

import type { EntityForm } from './use-entity-form';
import { type SaveHandler, useFormSubmission } from './use-form-submission';

type FormDialogProps<Input> = {
  form: EntityForm<Input>;
  title: string;
  submitLabel: string;
  onSave: SaveHandler<Input>;
  onClose: () => void;
  children: ReactNode;
};

/** A form of one or two fields in a dialog. Both `onSave` and `onClose` must unmount it. */
export function FormDialog<Input>({
  form,
  title,
  submitLabel,
  onSave,
  onClose,
  children,
}: FormDialogProps<Input>): ReactElement {
  const { isSubmitting, submitForm } = useFormSubmission(form);
  return (
    <AppDialog title={title} onClose={onClose}>
      {children}
      <FlexibleRow>
        <AppButton label="Cancel" variant="outlined" onPress={onClose} />
        <AppButton label={submitLabel} isBusy={isSubmitting} onPress={() => submitForm(onSave)} />
      </FlexibleRow>
    </AppDialog>
  );
}
