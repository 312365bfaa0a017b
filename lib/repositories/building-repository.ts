import type { SqlDriver } from '@/lib/database/sql-driver';
import { assertDatesWithinLimit } from '@/lib/domain/date-limit';
import { RuleViolationError } from '@/lib/domain/rule-violation';
import { sortByLabel } from '@/lib/utils/collections';
import { getYear } from '@/lib/utils/dates';
import { buildingInputSchema, YEAR_BUILT_MESSAGE } from '@/lib/validations/building';
import { parseInput } from '@/lib/validations/parse-input';
import type { Building, BuildingInput } from '@/types/building';
import type { IsoDate } from '@/types/common';
import type { RowCounts } from '@/types/notebook';

import { findEntity, requireEntity, selectEntities, selectSingleRow } from './entity-reads';
import { deleteEntity, upsertEntities } from './entity-writes';
import type { RepositoryContext } from './repository-context';

export type BuildingRepository = {
  /** Returns all buildings in natural order of name. */
  listBuildings(): Promise<Building[]>;
  getBuilding(buildingId: string): Promise<Building | null>;
  countBuildingDependents(buildingId: string): Promise<Partial<RowCounts>>;
  createBuilding(input: BuildingInput): Promise<Building>;
  updateBuilding(buildingId: string, input: BuildingInput): Promise<Building>;
  deleteBuilding(buildingId: string): Promise<void>;
};

const DEPENDENT_COUNTS_SQL = `SELECT
  (SELECT COUNT(*) FROM units WHERE buildingId = ?1) AS units,
  (SELECT COUNT(*) FROM tenancies JOIN units ON units.id = unitId WHERE buildingId = ?1) AS tenancies,
  (SELECT COUNT(*) FROM equipment WHERE buildingId = ?1) AS equipment,
  (SELECT COUNT(*) FROM events WHERE buildingId = ?1) AS events,
  (SELECT COUNT(*) FROM scenarios WHERE buildingId = ?1) AS scenarios`;

export function createBuildingRepository(context: RepositoryContext): BuildingRepository {
  const { database, writeNotebook, createId, getToday, getTimestamp } = context;
  return {
    listBuildings: () => database.runExclusive(selectBuildings),

    getBuilding: (buildingId) =>
      database.runExclusive((driver) => findEntity(driver, 'buildings', buildingId)),

    countBuildingDependents: (buildingId) =>
      database.runExclusive((driver) => selectSingleRow(driver, DEPENDENT_COUNTS_SQL, [buildingId])),

    createBuilding: (input) =>
      writeNotebook(async (driver) => {
        const createdAt = getTimestamp();
        const building = {
          ...validateBuilding(input, null, getToday()),
          id: createId(),
          createdAt,
          updatedAt: createdAt,
        };
        await upsertEntities(driver, 'buildings', [building]);
        return building;
      }),

    updateBuilding: (buildingId, input) =>
      writeNotebook(async (driver) => {
        const stored = await requireEntity(driver, 'buildings', buildingId);
        const building = {
          ...stored,
          ...validateBuilding(input, stored, getToday()),
          updatedAt: getTimestamp(),
        };
        await upsertEntities(driver, 'buildings', [building]);
        return building;
      }),

    deleteBuilding: (buildingId) => writeNotebook((driver) => deleteEntity(driver, 'buildings', buildingId)),
  };
}

export async function selectBuildings(driver: SqlDriver): Promise<Building[]> {
  return sortByLabel(await selectEntities(driver, 'buildings'), ({ name }) => name);
}

function validateBuilding(input: BuildingInput, stored: Building | null, today: IsoDate): BuildingInput {
  const building = parseInput(buildingInputSchema, input);
  const { yearBuilt } = building;
  if (yearBuilt !== null && yearBuilt !== stored?.yearBuilt && yearBuilt > getYear(today) + 1) {
    throw new RuleViolationError({
      rule: 'maxYearBuilt',
      field: 'yearBuilt',
      value: yearBuilt,
      userMessage: YEAR_BUILT_MESSAGE,
    });
  }
  assertDatesWithinLimit(['purchaseDate', 'soldDate'], building, stored, today);
  return building;
}
