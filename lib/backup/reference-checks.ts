import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import type { NotebookData } from '@/types/notebook';

import { createRowError, type RowLocation } from './backup-error';
import { visitRows } from './batches';
import { resolveReference, type RowIndex } from './row-index';

type BuildingChild = { buildingId: string; unitId?: string | null; equipmentId?: string | null };

const BUILDING_CHILD_TABLES = ['units', 'equipment', 'events', 'scenarios'] as const;

/** Throws unless each row's building exists, and its unit and equipment exist in that building. */
export async function assertBuildingReferences(data: NotebookData, rowIndex: RowIndex): Promise<void> {
  for (const table of BUILDING_CHILD_TABLES) {
    await visitRows<BuildingChild>(data[table], (row, index) => {
      const location = { table, index, row };
      const { buildingId, unitId, equipmentId } = row;
      resolveReference(rowIndex, location, 'buildings', buildingId);
      if (unitId) assertSameBuilding(rowIndex, location, 'units', unitId, buildingId);
      if (equipmentId) assertSameBuilding(rowIndex, location, 'equipment', equipmentId, buildingId);
    });
  }
}

export function assertSameBuilding(
  rowIndex: RowIndex,
  location: RowLocation,
  table: 'units' | 'equipment',
  id: string,
  expectedBuildingId: string,
): void {
  const { buildingId } = resolveReference(rowIndex, location, table, id);
  if (buildingId === expectedBuildingId) return;
  throw createRowError(
    location,
    `has a reference to ${table} id "${id}" with buildingId "${buildingId}", expected "${expectedBuildingId}"`,
    `refers to ${TABLE_METADATA[table].singular} “${id}”, which belongs to another building.`,
  );
}
