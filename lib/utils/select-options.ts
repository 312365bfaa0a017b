import type { IconName, SelectOption } from '@/types/presentation';

export function buildEnumOptions<Value extends string>(
  values: readonly Value[],
  metadata: Record<Value, { label: string; icon?: IconName }>,
): SelectOption<Value>[] {
  return values.map((value) => ({ value, label: metadata[value].label, icon: metadata[value].icon }));
}

export function buildEntityOptions(
  entities: readonly { id: string; name: string }[],
): SelectOption<string>[] {
  return entities.map(({ id, name }) => ({ value: id, label: name }));
}
