import { openDatabase } from '@/lib/database/open-database';
import type { SqlDriver } from '@/lib/database/sql-driver';

import { createAttentionRepository, type AttentionRepository } from './attention-repository';
import { createBackupRepository, type BackupRepository } from './backup-repository';
import { createBuildingRepository, type BuildingRepository } from './building-repository';
import { createCsvRepository, type CsvRepository } from './csv-repository';
import { createEquipmentRepository, type EquipmentRepository } from './equipment-repository';
import { createEventRepository, type EventRepository } from './event-repository';
import { createOccupancyRepository, type OccupancyRepository } from './occupancy-repository';
import { createRentChangeRepository, type RentChangeRepository } from './rent-change-repository';
import { createReportRepository, type ReportRepository } from './report-repository';
import { createRepositoryContext, type RepositoryDependencies } from './repository-context';
import { createScenarioRepository, type ScenarioRepository } from './scenario-repository';
import { createSettingsRepository, type SettingsRepository } from './settings-repository';
import { createTenancyRepository, type TenancyRepository } from './tenancy-repository';
import { createTimelineRepository, type TimelineRepository } from './timeline-repository';
import { createUnitRepository, type UnitRepository } from './unit-repository';

/** The use cases of the notebook. Each write validates its input and runs in one transaction. */
export type Repository = AttentionRepository &
  BackupRepository &
  BuildingRepository &
  CsvRepository &
  EquipmentRepository &
  EventRepository &
  OccupancyRepository &
  RentChangeRepository &
  ReportRepository &
  ScenarioRepository &
  SettingsRepository &
  TenancyRepository &
  TimelineRepository &
  UnitRepository;

export async function openRepository(
  driver: SqlDriver,
  dependencies: RepositoryDependencies,
): Promise<Repository> {
  const context = createRepositoryContext(await openDatabase(driver), dependencies);
  return {
    ...createAttentionRepository(context),
    ...createBackupRepository(context),
    ...createBuildingRepository(context),
    ...createCsvRepository(context),
    ...createEquipmentRepository(context),
    ...createEventRepository(context),
    ...createOccupancyRepository(context),
    ...createRentChangeRepository(context),
    ...createReportRepository(context),
    ...createScenarioRepository(context),
    ...createSettingsRepository(context),
    ...createTenancyRepository(context),
    ...createTimelineRepository(context),
    ...createUnitRepository(context),
  };
}
