import { formatDate } from '@/lib/utils/format-date';
import { formatNumber } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { Building } from '@/types/building';
import type { UnitSummary } from '@/types/occupancy';
import type { Unit, UnitInput } from '@/types/unit';

export function formatUnitName({ label }: Pick<Unit, 'label'>): string {
  return `Unit ${label}`;
}

export function formatUnitLocation({ building, unit }: { building: Building; unit: Unit }): string {
  return joinDetails(building.name, formatUnitName(unit));
}

export function describeUnitSize({ layout, areaM2 }: UnitInput): string {
  return joinDetails(layout, areaM2 !== null && `${formatNumber(areaM2)}\u00a0m²`);
}

/** Returns "Leaving 28 Feb · Next tenant 10 Mar", or an empty string if neither is scheduled. */
export function describeScheduledMoves({ currentTenancy, nextTenancy }: UnitSummary): string {
  return joinDetails(
    currentTenancy?.endDate && `Leaving ${formatDate(currentTenancy.endDate, 'dayMonth')}`,
    nextTenancy && `Next tenant ${formatDate(nextTenancy.startDate, 'dayMonth')}`,
  );
}
