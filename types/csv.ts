import type { IsoDate } from './common';
import type { EventInput } from './event';
import type { MoveInInput } from './tenancy';
import type { UnitInput } from './unit';

/** A number is written as digits and null as an empty cell. A string is always written as text. */
export type CsvCell = string | number | null;

export type CsvTable = readonly (readonly CsvCell[])[];

export type CsvKind = 'events' | 'rentRoll';
export type CsvEncoding = 'utf-8' | 'shift_jis' | 'windows-1252' | 'utf-16';
export type DateOrder = 'dayFirst' | 'monthFirst';

/** An event whose building, unit and equipment are still names. */
export type EventCsvRow = Omit<EventInput, 'buildingId' | 'unitId' | 'equipmentId'> & {
  rowNumber: number;
  buildingName: string | null;
  unitLabel: string | null;
  equipmentName: string | null;
};

export type RentRollCsvRow = {
  rowNumber: number;
  buildingName: string | null;
  unit: UnitInput;
  /** Null for a vacant unit. */
  moveIn: MoveInInput | null;
};

/** A field has the name of the property it fills, so a rule violation identifies its column. */
export type CsvField =
  Exclude<keyof EventCsvRow, 'rowNumber'> | keyof UnitInput | Exclude<keyof MoveInInput, 'moveOutReason'>;

/** Fields by zero-based column index. An entry overrides the header; null unassigns the column. */
export type ColumnMapping = Readonly<Record<number, CsvField | null>>;

export type CsvReadOptions = {
  today: IsoDate;
  encoding?: CsvEncoding;
  columnMapping?: ColumnMapping;
  dateOrder?: DateOrder;
};

/** Trimmed cells, of which at least one has text. `rowNumber` is one-based, as in a spreadsheet. */
export type SheetRow = { rowNumber: number; cells: string[] };

export type CsvSheet = {
  delimiter: string;
  titleRows: SheetRow[];
  /** Empty strings if the file has no header row. */
  headers: string[];
  bodyRows: SheetRow[];
  emptyRowCount: number;
};

export type CsvColumn = {
  index: number;
  /** The header, or the spreadsheet letter ("Column C") if the header is blank. */
  name: string;
  /** The first non-empty cell below the header. */
  sampleValue: string | null;
  field: CsvField | null;
  /** The factor of an amount that has no unit of its own: 1000 under the header 金額(千円). */
  moneyMultiplier: number;
};

/** Prevents every row from being read. `message` is displayed to the user. */
export type CsvFileError = {
  code:
    | 'fileTooLarge'
    | 'workbook'
    | 'encoding'
    | 'noTable'
    | 'unbalancedQuote'
    | 'missingColumns'
    | 'ambiguousDateOrder';
  message: string;
};

/** Prevents one row from being imported. `message` is displayed to the user. */
export type CsvRowError = {
  code: 'invalidRow';
  rowNumber: number;
  column: string;
  value: string;
  message: string;
};

export type SkippedCsvRow = { rowNumber: number; reason: 'title' | 'repeatedHeader' | 'total'; text: string };

export type CsvReadResult<Row> = {
  rows: Row[];
  /** One file error, or any number of row errors. */
  errors: (CsvFileError | CsvRowError)[];
  columns: CsvColumn[];
  skippedRows: SkippedCsvRow[];
  emptyRowCount: number;
};
