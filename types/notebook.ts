import type { Building } from './building';
import type { IsoTimestamp } from './common';
import type { Equipment } from './equipment';
import type { BuildingEvent } from './event';
import type { Scenario } from './scenario';
import type { Preferences } from './settings';
import type { RentChange, Tenancy } from './tenancy';
import type { Unit } from './unit';

export type EntityByTable = {
  buildings: Building;
  units: Unit;
  tenancies: Tenancy;
  rentChanges: RentChange;
  equipment: Equipment;
  events: BuildingEvent;
  scenarios: Scenario;
};

export type TableName = keyof EntityByTable;

/** Parent tables precede the tables that reference them. */
export const TABLE_NAMES: readonly TableName[] = [
  'buildings',
  'units',
  'tenancies',
  'rentChanges',
  'equipment',
  'events',
  'scenarios',
];

/** Every entity of a notebook. `events` is in insertion order. */
export type NotebookData = { [Table in TableName]: EntityByTable[Table][] };

export type RowCounts = Record<TableName, number>;

/** Everything that an export reads and an import replaces. */
export type NotebookSnapshot = NotebookData & { settings: Preferences };

export type Backup = NotebookSnapshot & {
  format: string;
  schemaVersion: number;
  exportedAt: IsoTimestamp | null;
};

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressListener = (completedFraction: number) => void;
