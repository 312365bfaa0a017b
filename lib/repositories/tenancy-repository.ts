import { rebuildRentSequence } from '@/lib/domain/rent';
import { listRentChangesAfter, validateMoveIn } from '@/lib/domain/tenancy-rules';
import { parseInput } from '@/lib/validations/parse-input';
import { moveOutInputSchema } from '@/lib/validations/tenancy';
import type { TenancyDetail } from '@/types/occupancy';
import type { MoveInInput, MoveOutInput, MoveOutOptions, Tenancy } from '@/types/tenancy';

import { findEntity } from './entity-reads';
import { deleteEntity } from './entity-writes';
import type { RepositoryContext } from './repository-context';
import { LINKED_EVENTS_CONDITION, loadTenancy, loadTenancyDetail, saveTenancy } from './tenancy-aggregate';

export type TenancyRepository = {
  getTenancyDetail(tenancyId: string): Promise<TenancyDetail | null>;
  recordMoveIn(unitId: string, input: MoveInInput): Promise<Tenancy>;
  updateMoveIn(tenancyId: string, input: MoveInInput, options?: MoveOutOptions): Promise<void>;
  /** Sets or corrects the move-out. */
  recordMoveOut(tenancyId: string, input: MoveOutInput, options?: MoveOutOptions): Promise<void>;
  /** Reopens the tenancy, unless it would then overlap a later one. */
  deleteMoveOut(tenancyId: string): Promise<void>;
  /** Deletes the tenancy with its rent changes and linked events. */
  deleteTenancy(tenancyId: string): Promise<void>;
};

export function createTenancyRepository({
  database,
  writeNotebook,
  createId,
  getToday,
}: RepositoryContext): TenancyRepository {
  function updateTenancy(
    tenancyId: string,
    changes: Partial<MoveInInput>,
    options?: MoveOutOptions,
  ): Promise<void> {
    return writeNotebook(async (driver) => {
      const stored = await loadTenancy(driver, tenancyId);
      const input = { ...stored.tenancy, rent: stored.initialRent, notes: stored.moveInNotes, ...changes };
      const { notes, ...terms } = validateMoveIn(input, stored.tenancy, getToday());
      const cancelledChanges = options?.shouldDeleteLaterRentChanges
        ? listRentChangesAfter(stored.rentChanges, terms.endDate)
        : [];
      const rentChanges = stored.rentChanges.filter((change) => !cancelledChanges.includes(change));
      const history = rebuildRentSequence({ ...stored.tenancy, ...terms }, terms.rent, rentChanges);
      await saveTenancy(driver, { ...history, moveInNotes: notes }, createId);
    });
  }

  return {
    getTenancyDetail: (tenancyId) =>
      database.runExclusive(async (driver) => {
        if ((await findEntity(driver, 'tenancies', tenancyId)) === null) return null;
        return loadTenancyDetail(driver, tenancyId);
      }),

    recordMoveIn: (unitId, input) =>
      writeNotebook(async (driver) => {
        const { notes, ...terms } = validateMoveIn(input, null, getToday());
        const tenancy = { ...terms, id: createId(), unitId };
        await saveTenancy(driver, { tenancy, rentChanges: [], moveInNotes: notes }, createId);
        return tenancy;
      }),

    updateMoveIn: updateTenancy,

    recordMoveOut: async (tenancyId, input, options) =>
      updateTenancy(tenancyId, parseInput(moveOutInputSchema, input), options),

    deleteMoveOut: (tenancyId) => updateTenancy(tenancyId, { endDate: null }),

    deleteTenancy: (tenancyId) =>
      writeNotebook(async (driver) => {
        await driver.runStatement(`DELETE FROM events WHERE ${LINKED_EVENTS_CONDITION}`, [tenancyId]);
        await deleteEntity(driver, 'tenancies', tenancyId);
      }),
  };
}
