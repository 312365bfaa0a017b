import { useRef, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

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

  async function showFirstError(errors: FieldErrors): Promise<void> {
    const messages = Object.values(errors)
      .map((error) => error?.message)
      .join(' ');
    const field = form.fieldRegistry.findFirstField(Object.keys(errors));
    if (!field) {
      showErrorToast(messages);
      return;
    }
    // While the keyboard closes, KeyboardAwareScrollView restores its earlier offset over any other.
    await KeyboardController.dismiss();
    field.inputRef.current?.focus();
    scrollToField?.(field);
    AccessibilityInfo.announceForAccessibility(messages);
  }

  async function submitForm(onSave: SaveHandler<Input>): Promise<void> {
    if (isSubmittingRef.current || form.isClosedRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    // The keyboard would cover a toast.
    Keyboard.dismiss();
    try {
      await form.methods.handleSubmit((input) => onSave(input), showFirstError)();
    } catch (error) {
      if (error instanceof RuleViolationError) {
        const fieldError = { type: error.rule, message: error.userMessage };
        form.methods.setError(error.field, fieldError);
        await showFirstError({ [error.field]: fieldError });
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
