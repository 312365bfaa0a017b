import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useFormState } from 'react-hook-form';

import { useConfirmation } from '@/components/ui/ConfirmationProvider';

import type { EntityForm } from './use-entity-form';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Intercepts the back button, the iOS swipe and Android's back while the form is dirty. It is a
 * component so that a change of `isDirty` does not re-render the form.
 */
export function UnsavedChangesGuard<Input>({ form }: { form: EntityForm<Input> }): null {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { isDirty } = useFormState({ control: form.methods.control });

  usePreventRemove(isDirty, async ({ data }) => {
    const resumeNavigation = (): void => navigation.dispatch(data.action);
    if (form.isClosedRef.current) resumeNavigation();
    else if (await requestConfirmation(DISCARD_CONFIRMATION)) form.closeForm(resumeNavigation);
  });
  return null;
}
