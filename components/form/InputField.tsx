import { type ReactElement, useState } from 'react';

import { InputBox, type InputBoxProps } from '@/components/ui/InputBox';

import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './use-form-field';

type InputFieldProps<Input> = FieldProps<Input> & {
  /** Converts the input's text to the form value. */
  parseText: (text: string) => unknown;
  /** Converts the form value to text. */
  formatValue: (value: unknown) => string;
  inputProps?: Partial<InputBoxProps>;
};

/** The base of every typed field. */
export function InputField<Input>({
  parseText,
  formatValue,
  inputProps,
  ...fieldProps
}: InputFieldProps<Input>): ReactElement {
  const { form, name, label, hint } = fieldProps;
  const { value, setValue, markTouched, errorMessage, containerRef, inputRef } = useFormField(fieldProps);
  // Rewriting the text during typing breaks Japanese input on iOS, so it is formatted only on blur or
  // when other code changes the value.
  const [draft, setDraft] = useState<{ text: string; value: unknown } | null>(null);

  function handleChangeText(text: string): void {
    const parsedValue = parseText(text);
    setDraft({ text, value: parsedValue });
    setValue(parsedValue);
  }

  function handleBlur(): void {
    setDraft(null);
    markTouched();
  }

  const returnKeyProps: Partial<InputBoxProps> = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.fieldRegistry.focusNextInput(name),
  };

  return (
    <FieldFrame {...fieldProps} errorMessage={errorMessage} containerRef={containerRef}>
      <InputBox
        inputRef={inputRef}
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? hint}
        isInvalid={errorMessage !== undefined}
        value={draft !== null && draft.value === value ? draft.text : formatValue(value)}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        {...(inputProps?.multiline ? {} : returnKeyProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function formatPlainValue(value: unknown): string {
  return String(value ?? '');
}
