import type { SqlDriver } from '@/lib/database/sql-driver';
import { rankEquipment, summarizeBuildingHealth } from '@/lib/domain/building-health';
import { assertDatesWithinLimit } from '@/lib/domain/date-limit';
import { RuleViolationError } from '@/lib/domain/rule-violation';
import { equipmentInputSchema } from '@/lib/validations/equipment';
import { parseInput } from '@/lib/validations/parse-input';
import type { IsoDate } from '@/types/common';
import type { Equipment, EquipmentDetail, EquipmentInput } from '@/types/equipment';
import type { BuildingEquipment, HealthOptions } from '@/types/health';

import { assertBelongsToBuilding, findEntity, requireEntity } from './entity-reads';
import { deleteEntity, upsertEntities } from './entity-writes';
import { EQUIPMENT_DETAIL_SQL } from './equipment-sql';
import { syncLastInspectedDate } from './inspection-sync';
import type { RepositoryContext } from './repository-context';

export type EquipmentRepository = {
  getBuildingEquipment(buildingId: string, options: HealthOptions): Promise<BuildingEquipment | null>;
  getEquipmentDetail(equipmentId: string): Promise<EquipmentDetail | null>;
  createEquipment(buildingId: string, input: EquipmentInput): Promise<void>;
  updateEquipment(equipmentId: string, input: EquipmentInput): Promise<void>;
  /** The item's events are detached, not deleted. */
  deleteEquipment(equipmentId: string): Promise<void>;
};

export function createEquipmentRepository({
  database,
  writeNotebook,
  createId,
  getToday,
}: RepositoryContext): EquipmentRepository {
  return {
    getBuildingEquipment: (buildingId, options) =>
      database.runExclusive(async (driver) => {
        const building = await findEntity(driver, 'buildings', buildingId);
        if (building === null) return null;
        const rows = await driver.selectRows<EquipmentDetail>(
          `${EQUIPMENT_DETAIL_SQL} WHERE buildingId = ?`,
          [buildingId],
        );
        const items = rankEquipment(rows, options);
        return { building, items, health: summarizeBuildingHealth(items) };
      }),

    getEquipmentDetail: (equipmentId) =>
      database.runExclusive(async (driver) => {
        const [row] = await driver.selectRows<EquipmentDetail>(
          `${EQUIPMENT_DETAIL_SQL} WHERE equipment.id = ?`,
          [equipmentId],
        );
        return row ?? null;
      }),

    createEquipment: (buildingId, input) =>
      writeNotebook(async (driver) => {
        await requireEntity(driver, 'buildings', buildingId);
        await saveEquipment(driver, {
          ...validateEquipment(input, null, getToday()),
          id: createId(),
          buildingId,
          lastInspectedDate: null,
        });
      }),

    updateEquipment: (equipmentId, input) =>
      writeNotebook(async (driver) => {
        const stored = await requireEntity(driver, 'equipment', equipmentId);
        await saveEquipment(driver, { ...stored, ...validateEquipment(input, stored, getToday()) });
      }),

    deleteEquipment: (equipmentId) =>
      writeNotebook((driver) => deleteEntity(driver, 'equipment', equipmentId)),
  };
}

function validateEquipment(input: EquipmentInput, stored: Equipment | null, today: IsoDate): EquipmentInput {
  const equipment = parseInput(equipmentInputSchema, input);
  const { manualInspectedDate } = equipment;
  assertDatesWithinLimit(['installedDate'], equipment, stored, today);
  if (
    manualInspectedDate !== null &&
    manualInspectedDate > today &&
    manualInspectedDate !== stored?.manualInspectedDate
  ) {
    throw new RuleViolationError({
      rule: 'futureMaintenanceIsOpen',
      field: 'manualInspectedDate',
      value: manualInspectedDate,
      userMessage: 'Enter today or earlier. To plan an inspection, add an open record.',
    });
  }
  return equipment;
}

async function saveEquipment(driver: SqlDriver, equipment: Equipment): Promise<void> {
  await assertBelongsToBuilding(driver, 'units', equipment.unitId, equipment.buildingId);
  await upsertEntities(driver, 'equipment', [equipment]);
  await syncLastInspectedDate(driver, equipment.id);
}
