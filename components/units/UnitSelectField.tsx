import type { ReactElement } from 'react';

import { SelectField } from '@/components/form/SelectField';
import type { EntityForm } from '@/components/form/use-entity-form';
import { SectionFallback } from '@/components/screen/SectionFallback';
import { useUnits } from '@/lib/hooks/use-units';

type UnitSelectFieldProps<Input> = { form: EntityForm<Input>; buildingId: string };

export function UnitSelectField<Input extends { unitId: string | null }>({
  form,
  buildingId,
}: UnitSelectFieldProps<Input>): ReactElement {
  const query = useUnits(buildingId);
  if (query.isError) return <SectionFallback query={query} subject="the units" />;
  const options = (query.data ?? []).map(({ id, label }) => ({ value: id, label }));
  return <SelectField form={form} name="unitId" label="Unit" nullLabel="Whole building" options={options} />;
}
