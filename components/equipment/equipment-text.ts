import { capitalizeText, joinDetails } from '@/lib/utils/format-text';
import type { EquipmentDetail } from '@/types/equipment';

export function formatEquipmentName({ name, unitLabel }: EquipmentDetail): string {
  return joinDetails(name, unitLabel);
}

export function formatHealthReasons(reasons: readonly string[]): string {
  return reasons.map(capitalizeText).join('\n');
}
