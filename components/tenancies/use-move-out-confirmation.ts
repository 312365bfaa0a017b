import { useConfirmation } from '@/components/ui/ConfirmationProvider';
import { listRentChangesAfter } from '@/lib/domain/tenancy-rules';
import { formatDate } from '@/lib/utils/format-date';
import { formatCount } from '@/lib/utils/format-number';
import { joinWithAnd } from '@/lib/utils/format-text';
import type { IsoDate } from '@/types/common';
import type { MoveOutOptions, RentChange } from '@/types/tenancy';

/** Asks before a move-out date deletes later rent changes. The result is null if the user declines. */
export function useMoveOutConfirmation(
  rentChanges: readonly RentChange[],
): (endDate: IsoDate | null) => Promise<MoveOutOptions | null> {
  const requestConfirmation = useConfirmation();
  return async (endDate) => {
    const laterChanges = listRentChangesAfter(rentChanges, endDate);
    if (laterChanges.length === 0) return { shouldDeleteLaterRentChanges: false };
    const dates = joinWithAnd(laterChanges.map(({ effectiveDate }) => formatDate(effectiveDate)));
    const isConfirmed = await requestConfirmation({
      title: `Remove ${formatCount(laterChanges.length, 'rent change')}?`,
      message: `The rent was to change on ${dates}, after this move-out.`,
      confirmLabel: 'Remove and save',
    });
    return isConfirmed ? { shouldDeleteLaterRentChanges: true } : null;
  };
}
