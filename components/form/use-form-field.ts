import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import type { FigureTermId } from '@/types/glossary';

import type { FieldRefs } from './field-registry';
import type { EntityForm, FieldName } from './use-entity-form';

export type FieldProps<Input> = {
  form: EntityForm<Input>;
  name: FieldName<Input>;
  label: string;
  isRequired?: boolean;
  /** Adds a button beside the label that opens this glossary entry. */
  termId?: FigureTermId;
  /** Explanatory text under the field. An error replaces it. */
  hint?: string;
};

type FormField = FieldRefs & {
  value: unknown;
  errorMessage: string | undefined;
  setValue: (value: unknown) => void;
  markTouched: () => void;
};

/** Connects a field component to the form's values, errors and field registry. */
export function useFormField<Input>({ form, name }: Pick<FieldProps<Input>, 'form' | 'name'>): FormField {
  const { methods, fieldRegistry } = form;
  const fieldName: string = name;
  const { field, fieldState } = useController({ control: methods.control, name: fieldName });
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  useEffect(() => fieldRegistry.registerField(name, { containerRef, inputRef }), [fieldRegistry, name]);
  return {
    value: field.value,
    setValue: field.onChange,
    markTouched: field.onBlur,
    errorMessage: fieldState.error?.message,
    containerRef,
    inputRef,
  };
}
