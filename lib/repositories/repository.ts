import { openDatabase } from '@/lib/database/open-database';
import type { SqlDriver } from '@/lib/database/sql-driver';

import { type BuildingRepository, createBuildingRepository } from './building-repository';
import { createRepositoryContext, type RepositoryDependencies } from './repository-context';
import { createSettingsRepository, type SettingsRepository } from './settings-repository';

/** The use cases of the notebook. Each write validates its input and runs in one transaction. */
export type Repository = BuildingRepository & SettingsRepository;

export async function openRepository(
  driver: SqlDriver,
  dependencies: RepositoryDependencies,
): Promise<Repository> {
  const context = createRepositoryContext(await openDatabase(driver), dependencies);
  return {
    ...createBuildingRepository(context),
    ...createSettingsRepository(context),
  };
}
