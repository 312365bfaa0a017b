import type { SqlDriver } from '@/lib/database/sql-driver';
import { assertValidUnitSet } from '@/lib/domain/unit-rules';
import { summarizeUnit } from '@/lib/domain/unit-summary';
import { sortByLabel } from '@/lib/utils/collections';
import { parseInput } from '@/lib/validations/parse-input';
import { unitInputSchema } from '@/lib/validations/unit';
import type { IsoDate } from '@/types/common';
import type { UnitDetail } from '@/types/occupancy';
import type { Unit, UnitInput } from '@/types/unit';

import { findEntity, requireEntity, selectEntities } from './entity-reads';
import { deleteEntity, upsertEntities } from './entity-writes';
import type { RepositoryContext } from './repository-context';

export type UnitRepository = {
  /** Returns the units of a building in natural order of label. */
  listUnits(buildingId: string): Promise<Unit[]>;
  getUnitDetail(unitId: string, today: IsoDate): Promise<UnitDetail | null>;
  /** Creates all of `inputs` or none. */
  createUnits(buildingId: string, inputs: readonly UnitInput[]): Promise<Unit[]>;
  updateUnit(unitId: string, input: UnitInput): Promise<void>;
  /** Deletes the unit with its tenancies and rent changes. Its events and equipment are detached. */
  deleteUnit(unitId: string): Promise<void>;
};

const UNIT_RENT_CHANGE_CLAUSES =
  'JOIN tenancies ON tenancies.id = tenancyId WHERE unitId = ? ORDER BY effectiveDate';

export function createUnitRepository({
  database,
  writeNotebook,
  createId,
}: RepositoryContext): UnitRepository {
  return {
    listUnits: (buildingId) =>
      database.runExclusive(async (driver) =>
        sortByLabel(await selectUnits(driver, buildingId), ({ label }) => label),
      ),

    getUnitDetail: (unitId, today) =>
      database.runExclusive(async (driver) => {
        const unit = await findEntity(driver, 'units', unitId);
        if (unit === null) return null;
        const tenancies = await selectEntities(
          driver,
          'tenancies',
          'WHERE unitId = ? ORDER BY startDate DESC',
          [unitId],
        );
        const rentChanges = await selectEntities(driver, 'rentChanges', UNIT_RENT_CHANGE_CLAUSES, [unitId]);
        return {
          building: await requireEntity(driver, 'buildings', unit.buildingId),
          unit: summarizeUnit(unit, tenancies, rentChanges, today),
          histories: tenancies.map((tenancy) => ({
            tenancy,
            rentChanges: rentChanges.filter(({ tenancyId }) => tenancyId === tenancy.id),
          })),
        };
      }),

    createUnits: (buildingId, inputs) =>
      writeNotebook(async (driver) => {
        await requireEntity(driver, 'buildings', buildingId);
        const units = inputs.map((input) => ({
          ...parseInput(unitInputSchema, input),
          id: createId(),
          buildingId,
        }));
        assertValidUnitSet([...(await selectUnits(driver, buildingId)), ...units]);
        await upsertEntities(driver, 'units', units);
        return units;
      }),

    updateUnit: (unitId, input) =>
      writeNotebook(async (driver) => {
        const unit = {
          ...(await requireEntity(driver, 'units', unitId)),
          ...parseInput(unitInputSchema, input),
        };
        const otherUnits = (await selectUnits(driver, unit.buildingId)).filter(({ id }) => id !== unitId);
        assertValidUnitSet([...otherUnits, unit]);
        await upsertEntities(driver, 'units', [unit]);
      }),

    deleteUnit: (unitId) =>
      writeNotebook(async (driver) => {
        await driver.runStatement('UPDATE events SET unitId = NULL, linkedId = NULL WHERE unitId = ?', [
          unitId,
        ]);
        await deleteEntity(driver, 'units', unitId);
      }),
  };
}

function selectUnits(driver: SqlDriver, buildingId: string): Promise<Unit[]> {
  return selectEntities(driver, 'units', 'WHERE buildingId = ?', [buildingId]);
}
