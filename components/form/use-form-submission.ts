import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { RuleViolationError } from '@/lib/domain/rule-violation';
import { reportWriteError, showErrorToast } from '@/lib/utils/toasts';

import type { FieldRefs } from './field-registry';
import type { EntityForm } from './use-entity-form';

/** Writes the validated input, then closes or resets the form. */
export type SaveHandler<Input> = (input: Input) => Promise<void>;

type FormSubmission<Input> = {
  isSubmitting: boolean;
  submitForm: (onSave: SaveHandler<Input>) => Promise<void>;
};

/** Validates and saves. A schema or rule error is displayed at its field; any other error in a toast. */
export function useFormSubmission<Input>(
  form: EntityForm<Input>,
  scrollToField?: (field: FieldRefs) => void,
): FormSubmission<Input> {
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State updates are asynchronous, so only a ref can block a second press within the same frame.
  const isSubmittingRef = useRef(false);

  function showFirstError(fieldNames: string[]): void {
    const field = form.fieldRegistry.findFirstField(fieldNames);
    if (field) {
      field.inputRef.current?.focus();
      scrollToField?.(field);
      return;
    }
    showErrorToast(fieldNames.map((name) => form.methods.getFieldState(name).error?.message).join(' '));
  }

  async function submitForm(onSave: SaveHandler<Input>): Promise<void> {
    if (isSubmittingRef.current || form.isClosedRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    // The keyboard would cover a toast.
    Keyboard.dismiss();
    try {
      await form.methods.handleSubmit(
        (input) => onSave(input),
        (errors) => showFirstError(Object.keys(errors)),
      )();
    } catch (error) {
      if (error instanceof RuleViolationError && form.fieldRegistry.findFirstField([error.field])) {
        form.methods.setError(error.field, { message: error.userMessage });
        showFirstError([error.field]);
      } else {
        reportWriteError(error);
      }
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { isSubmitting, submitForm };
}
