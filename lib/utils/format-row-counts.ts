import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import { type RowCounts, TABLE_NAMES } from '@/types/notebook';

import { formatCount } from './format-number';
import { joinWithAnd } from './format-text';

/** Returns "1 building, 2 units and 5 records". Counts of 0 are omitted. */
export function describeRowCounts(rowCounts: Partial<RowCounts>): string {
  return joinWithAnd(
    TABLE_NAMES.flatMap((table) => {
      const rowCount = rowCounts[table];
      const { singular, plural } = TABLE_METADATA[table];
      return rowCount ? formatCount(rowCount, singular, plural) : [];
    }),
  );
}

/** Returns the sentence that counts the rows deleted together with an entity. */
export function describeDependents(rowCounts: Partial<RowCounts>): string {
  const countsText = describeRowCounts(rowCounts);
  return countsText === '' ? 'Nothing else is deleted.' : `This also deletes its ${countsText}.`;
}
