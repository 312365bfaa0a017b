import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';

import { type FieldProps, useFormField } from './use-form-field';

export function SwitchField<Input>(fieldProps: FieldProps<Input>): ReactElement {
  const { value, setValue } = useFormField(fieldProps);
  return (
    <SwitchRow label={fieldProps.label} hint={fieldProps.hint} value={value === true} onChange={setValue} />
  );
}
