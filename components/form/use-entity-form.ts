import { zodResolver } from '@hookform/resolvers/zod';
import { type RefObject, useRef, useState } from 'react';
import { type FieldValues, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { navigateBack } from '@/components/screen/navigate-back';

import { createFieldRegistry, type FieldRegistry } from './field-registry';

export type FieldName<Input> = keyof Input & string;

/** The values of a form before validation. A blank field is null. */
export type FormValues<Input> = { [Name in keyof Input]: Input[Name] | null };

export type EntityForm<Input> = {
  methods: UseFormReturn<FieldValues, unknown, Input>;
  fieldRegistry: FieldRegistry;
  isClosedRef: RefObject<boolean>;
  /** Leaves the form without the unsaved-changes dialog, by default to the previous screen. */
  closeForm(navigateAway?: () => void): void;
};

type EntityFormOptions<Input> = {
  schema: z.ZodType<Input, FieldValues>;
  defaultValues: FormValues<NoInfer<Input>>;
  /** Every field name in display order. It determines the Return key's target and the first error. */
  fieldOrder: readonly FieldName<NoInfer<Input>>[];
  /** By default, errors first appear on submission. */
  shouldValidateOnBlur?: boolean;
};

/**
 * Creates the state of a form. Fields store parsed values (numbers, ISO dates), or the raw text when it
 * does not parse, so `schema` is the same entity schema that the repository applies.
 */
export function useEntityForm<Input>({
  schema,
  defaultValues,
  fieldOrder,
  shouldValidateOnBlur,
}: EntityFormOptions<Input>): EntityForm<Input> {
  const initialValues: FieldValues = defaultValues;
  const methods = useForm<FieldValues, unknown, Input>({
    resolver: zodResolver(schema),
    defaultValues: initialValues,
    mode: shouldValidateOnBlur ? 'onTouched' : 'onSubmit',
    shouldFocusError: false,
  });
  const [fieldRegistry] = useState(() => createFieldRegistry(fieldOrder));
  const isClosedRef = useRef(false);
  return {
    methods,
    fieldRegistry,
    isClosedRef,
    closeForm(navigateAway = navigateBack) {
      if (isClosedRef.current) return;
      isClosedRef.current = true;
      navigateAway();
    },
  };
}

/** Subscribes to one field. A number or date field yields its raw text while that text is invalid. */
export function useFieldValue<Input, Name extends FieldName<Input>>(
  form: EntityForm<Input>,
  name: Name,
): Input[Name] {
  const fieldName: string = name;
  return useWatch({ control: form.methods.control, name: fieldName });
}

/** Reads one field in an event handler. During a render, React Compiler would cache the result. */
export function getFieldValue<Input, Name extends FieldName<Input>>(
  form: EntityForm<Input>,
  name: Name,
): Input[Name] {
  return form.methods.getValues<string>(name);
}

/** Sets one field as if the user had edited it. */
export function setFieldValue<Input>(
  { methods }: EntityForm<Input>,
  name: FieldName<Input>,
  value: unknown,
): void {
  methods.setValue<string>(name, value, {
    shouldDirty: true,
    shouldValidate: methods.getFieldState<string>(name).invalid,
  });
}
