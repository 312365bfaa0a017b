import { buildTenancy } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { VACANT_NOTEBOOK } from '../notebooks';

export function buildMoveIn(overrides = {}) {
  return { ...buildTenancy(), notes: null, ...overrides };
}

/** Records one move-in on unit-1, by default at 60,000 from 2025-04-01. */
export async function createTenancyFixture(overrides = {}) {
  const { repository, driver } = await createInMemoryRepository(VACANT_NOTEBOOK);
  const { id: tenancyId } = await repository.recordMoveIn('unit-1', buildMoveIn(overrides));
  return {
    repository,
    driver,
    tenancyId,
    getDetail: () => repository.getTenancyDetail(tenancyId),
    listEvents: (filter = {}) => repository.listEvents(filter, 100),
    getCurrentRent: async () => (await repository.getUnitDetail('unit-1', '2027-01-08')).unit.currentRent,
    changeRent: (effectiveDate, newRent) =>
      repository.recordRentChange(tenancyId, { effectiveDate, newRent }),
  };
}
