import { RuleViolationError } from '@/lib/domain/rule-violation';
import { assertValidUnitSet } from '@/lib/domain/unit-rules';
import { groupByKey } from '@/lib/utils/collections';
import type { NotebookData } from '@/types/notebook';

import { createRowError } from './backup-error';
import { visitRows } from './batches';

/** Throws if a building has too many units, or two with the same label. */
export function assertValidUnitSets({ buildings, units }: NotebookData): Promise<void> {
  const unitsByBuildingId = groupByKey(units, ({ buildingId }) => buildingId);
  return visitRows(buildings, (row, index) => {
    try {
      assertValidUnitSet(unitsByBuildingId.get(row.id) ?? []);
    } catch (error) {
      if (!(error instanceof RuleViolationError)) throw error;
      throw createRowError(
        { table: 'buildings', index, row },
        `has invalid units: ${error.message}`,
        `has units that can't be imported. ${error.userMessage}`,
      );
    }
  });
}
