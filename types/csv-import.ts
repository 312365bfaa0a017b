import type { RuleViolationError } from '@/lib/domain/rule-violation';

import type {
  CsvFileError,
  CsvReadOptions,
  CsvReadResult,
  CsvRowError,
  EventCsvRow,
  RentRollCsvRow,
} from './csv';
import type { EventInput } from './event';

/** The building of the rows whose Building cell is `name`. A null `name` stands for an empty cell. */
export type BuildingAssignment = { name: string | null; buildingId: string | null };

export type EventImportRequest = {
  kind: 'events';
  rows: readonly EventCsvRow[];
  /** Receives the rows without a building name, unless the file names another building. */
  defaultBuildingId?: string;
  buildingAssignments?: readonly BuildingAssignment[];
};

export type RentRollImportRequest = { kind: 'rentRoll'; rows: readonly RentRollCsvRow[]; buildingId: string };

export type CsvImportRequest = EventImportRequest | RentRollImportRequest;

/** The part of a request that is known before a file is picked. */
export type CsvImportTarget =
  Pick<EventImportRequest, 'kind' | 'defaultBuildingId'> | Pick<RentRollImportRequest, 'kind' | 'buildingId'>;

export type PlannedEvent = {
  rowNumber: number;
  event: EventInput;
  buildingName: string;
  unitLabel: string | null;
};

/** The outcome of each row of a request against the stored data. */
export type ImportPlan<Row = PlannedEvent | RentRollCsvRow> = {
  newRows: Row[];
  duplicateRows: Row[];
  errors: CsvRowError[];
  /** One entry per building name in the file that does not identify exactly one building. */
  buildingAssignments: BuildingAssignment[];
  /** A rule that `newRows` violate as a set. It prevents the whole import. */
  violation: RuleViolationError | null;
};

/** What the user has selected on the preview screen. */
export type CsvImportOptions = Omit<CsvReadOptions, 'today'> &
  Pick<EventImportRequest, 'buildingAssignments'>;

/** A read result combined with its plan. `errors` has the row errors of both, in row order. */
export type CsvPreview = ImportPlan &
  Pick<CsvReadResult<unknown>, 'columns' | 'skippedRows' | 'emptyRowCount'> & {
    fileError: CsvFileError | null;
    request: CsvImportRequest;
  };
