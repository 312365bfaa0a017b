import { rankEquipment, summarizeBuildingHealth } from '@/lib/domain/building-health';
import { type EquipmentSchedule, getHealthStatus } from '@/lib/domain/equipment-schedule';
import { groupByKey } from '@/lib/utils/collections';
import type { OwnershipStatus } from '@/types/building';
import type { EquipmentDetail } from '@/types/equipment';
import type { EventListItem } from '@/types/event';
import type { AttentionItems, AttentionSummary, HealthOptions, ScheduledMove } from '@/types/health';

import { decodeRow, selectSingleRow } from './entity-reads';
import { EQUIPMENT_DETAIL_SQL, LAST_REPLACED_DATE_SQL } from './equipment-sql';
import { EVENT_LIST_ITEM_SQL } from './event-sql';
import type { RepositoryContext } from './repository-context';

export type AttentionRepository = {
  getAttentionSummary(options: HealthOptions): Promise<AttentionSummary>;
  listAttentionItems(options: HealthOptions): Promise<AttentionItems>;
};

type ScheduleRow = EquipmentSchedule & { buildingId: string; ownershipStatus: OwnershipStatus };

const IS_OWNED = "buildingId NOT IN (SELECT id FROM buildings WHERE ownershipStatus != 'owned')";
const IS_OPEN_EVENT = `status = 'open' AND ${IS_OWNED}`;

const SCHEDULE_ROWS_SQL = `SELECT buildingId, ownershipStatus, installedDate, lastInspectedDate,
  inspectionCycleMonths, expectedLifeYears, ${LAST_REPLACED_DATE_SQL}
  FROM equipment JOIN buildings ON buildings.id = buildingId`;

// A tenant is still leaving on the last day of the tenancy, and has already arrived on the first.
const MOVES_SQL = `SELECT moves.*, label AS unitLabel, buildings.name AS buildingName FROM (
    SELECT 'move_out' AS type, endDate AS date, tenantName, unitId FROM tenancies WHERE endDate >= ?1
    UNION ALL SELECT 'move_in', startDate, tenantName, unitId FROM tenancies WHERE startDate > ?1
  ) AS moves JOIN units ON units.id = unitId JOIN buildings ON buildings.id = buildingId
  WHERE ${IS_OWNED}`;

const COUNTS_SQL = `SELECT (SELECT COUNT(*) FROM events WHERE ${IS_OPEN_EVENT}) AS openEventCount,
  (SELECT COUNT(*) FROM (${MOVES_SQL})) AS moveCount`;

export function createAttentionRepository({ database }: RepositoryContext): AttentionRepository {
  return {
    getAttentionSummary: (options) =>
      database.runExclusive(async (driver) => {
        const rows = await driver.selectRows<ScheduleRow>(SCHEDULE_ROWS_SQL);
        const counts = await selectSingleRow<{ openEventCount: number; moveCount: number }>(
          driver,
          COUNTS_SQL,
          [options.today],
        );
        const items = rows.map((row) => ({ row, status: getHealthStatus(row, options) }));
        const itemsByBuilding = [...groupByKey(items, ({ row }) => row.buildingId)];
        const ownedItems = items.filter(({ row }) => row.ownershipStatus === 'owned');
        return {
          ...counts,
          countByStatus: summarizeBuildingHealth(ownedItems).countByStatus,
          statusByBuildingId: Object.fromEntries(
            itemsByBuilding.map(([id, buildingItems]) => [id, summarizeBuildingHealth(buildingItems).status]),
          ),
        };
      }),

    listAttentionItems: (options) =>
      database.runExclusive(async (driver) => {
        const equipment = await driver.selectRows<EquipmentDetail>(
          `${EQUIPMENT_DETAIL_SQL} WHERE ${IS_OWNED}`,
        );
        const openEvents = await driver.selectRows<EventListItem>(
          `${EVENT_LIST_ITEM_SQL} WHERE ${IS_OPEN_EVENT} ORDER BY date`,
        );
        return {
          equipment: rankEquipment(equipment, options).filter(({ status }) => status !== 'ok'),
          openEvents: openEvents.map(decodeRow),
          moves: await driver.selectRows<ScheduledMove>(`${MOVES_SQL} ORDER BY date`, [options.today]),
        };
      }),
  };
}
