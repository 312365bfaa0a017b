import type { Unit } from '@/types/unit';

import { selectEntities } from './entity-reads';
import type { RepositoryContext } from './repository-context';

export type CsvRepository = { listAllUnits(): Promise<Unit[]> };

export function createCsvRepository({ database }: RepositoryContext): CsvRepository {
  return { listAllUnits: () => database.runExclusive((driver) => selectEntities(driver, 'units')) };
}
