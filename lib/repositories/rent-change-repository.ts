import type { SqlDriver } from '@/lib/database/sql-driver';
import { assertDatesWithinLimit } from '@/lib/domain/date-limit';
import { rebuildRentSequence } from '@/lib/domain/rent';
import { assertEffectiveDateInTenancy } from '@/lib/domain/tenancy-rules';
import { parseInput } from '@/lib/validations/parse-input';
import { rentChangeInputSchema } from '@/lib/validations/tenancy';
import type { RentChangeDetail } from '@/types/occupancy';
import type { RentChange, RentChangeInput } from '@/types/tenancy';

import { findEntity, requireEntity } from './entity-reads';
import type { RepositoryContext } from './repository-context';
import { loadTenancy, loadTenancyDetail, saveTenancy, type StoredTenancy } from './tenancy-aggregate';

/** Recording or updating a change replaces another change of the tenancy on the same date. */
export type RentChangeRepository = {
  getRentChangeDetail(rentChangeId: string): Promise<RentChangeDetail | null>;
  recordRentChange(tenancyId: string, input: RentChangeInput): Promise<void>;
  updateRentChange(rentChangeId: string, input: RentChangeInput): Promise<void>;
  deleteRentChange(rentChangeId: string): Promise<void>;
};

export function createRentChangeRepository({
  database,
  writeNotebook,
  createId,
  getToday,
}: RepositoryContext): RentChangeRepository {
  function saveRentChanges(
    driver: SqlDriver,
    { tenancy, initialRent, moveInNotes }: StoredTenancy,
    changes: readonly Omit<RentChange, 'oldRent'>[],
  ): Promise<void> {
    return saveTenancy(
      driver,
      { ...rebuildRentSequence(tenancy, initialRent, changes), moveInNotes },
      createId,
    );
  }

  async function upsertRentChange(
    driver: SqlDriver,
    tenancyId: string,
    input: RentChangeInput,
    storedChange: RentChange | null,
  ): Promise<void> {
    const stored = await loadTenancy(driver, tenancyId);
    const change = {
      ...parseInput(rentChangeInputSchema, input),
      id: storedChange?.id ?? createId(),
      tenancyId,
    };
    assertDatesWithinLimit(['effectiveDate'], change, storedChange, getToday());
    assertEffectiveDateInTenancy(stored.tenancy, change.effectiveDate);
    const otherChanges = stored.rentChanges.filter(
      ({ id, effectiveDate }) => id !== change.id && effectiveDate !== change.effectiveDate,
    );
    await saveRentChanges(driver, stored, [...otherChanges, change]);
  }

  return {
    getRentChangeDetail: (rentChangeId) =>
      database.runExclusive(async (driver) => {
        const rentChange = await findEntity(driver, 'rentChanges', rentChangeId);
        return rentChange && { ...(await loadTenancyDetail(driver, rentChange.tenancyId)), rentChange };
      }),

    recordRentChange: (tenancyId, input) =>
      writeNotebook((driver) => upsertRentChange(driver, tenancyId, input, null)),

    updateRentChange: (rentChangeId, input) =>
      writeNotebook(async (driver) => {
        const storedChange = await requireEntity(driver, 'rentChanges', rentChangeId);
        await upsertRentChange(driver, storedChange.tenancyId, input, storedChange);
      }),

    deleteRentChange: (rentChangeId) =>
      writeNotebook(async (driver) => {
        const { tenancyId } = await requireEntity(driver, 'rentChanges', rentChangeId);
        const stored = await loadTenancy(driver, tenancyId);
        await saveRentChanges(
          driver,
          stored,
          stored.rentChanges.filter(({ id }) => id !== rentChangeId),
        );
      }),
  };
}
