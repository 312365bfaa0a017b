import type { ReactElement } from 'react';

import { SelectField } from '@/components/form/SelectField';
import type { EntityForm } from '@/components/form/use-entity-form';
import { useUnits } from '@/lib/hooks/use-units';

type UnitSelectFieldProps<Input> = { form: EntityForm<Input>; buildingId: string };

export function UnitSelectField<Input extends { unitId: string | null }>({
  form,
  buildingId,
}: UnitSelectFieldProps<Input>): ReactElement {
  const { data: units = [] } = useUnits(buildingId);
  const options = units.map(({ id, label }) => ({ value: id, label }));
  return <SelectField form={form} name="unitId" label="Unit" nullLabel="Whole building" options={options} />;
}
