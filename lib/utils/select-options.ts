import type { Building } from '@/types/building';
import type { IconName, SelectOption } from '@/types/presentation';

export function buildEnumOptions<Value extends string>(
  values: readonly Value[],
  metadata: Record<Value, { label: string; icon?: IconName }>,
): SelectOption<Value>[] {
  return values.map((value) => ({ value, label: metadata[value].label, icon: metadata[value].icon }));
}

/** The address distinguishes buildings that have the same name. */
export function buildBuildingOptions(buildings: readonly Building[]): SelectOption<string>[] {
  return buildings.map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address ?? undefined,
  }));
}
