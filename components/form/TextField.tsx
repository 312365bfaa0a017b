import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { formatPlainValue, InputField } from './InputField';
import type { FieldProps } from './use-form-field';

type TextFieldProps<Input> = FieldProps<Input> &
  Pick<TextInputProps, 'placeholder' | 'multiline' | 'autoCapitalize' | 'autoFocus'>;

export function TextField<Input>({
  placeholder,
  multiline,
  autoCapitalize,
  autoFocus,
  ...fieldProps
}: TextFieldProps<Input>): ReactElement {
  return (
    <InputField
      {...fieldProps}
      parseText={(text) => (text === '' ? null : text)}
      formatValue={formatPlainValue}
      inputProps={{ placeholder, multiline, autoCapitalize, autoFocus }}
    />
  );
}
