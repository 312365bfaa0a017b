import { validateMoveIn } from '@/lib/domain/tenancy-rules';
import { parseInput } from '@/lib/validations/parse-input';
import { unitInputSchema } from '@/lib/validations/unit';
import type { IsoDate } from '@/types/common';
import type { CsvReadOptions, CsvReadResult, RentRollCsvRow } from '@/types/csv';
import type { MoveInInput } from '@/types/tenancy';

import {
  type DataRow,
  findColumn,
  readArea,
  readDate,
  readMoney,
  readText,
  readUnitLabel,
  readValueText,
  rejectCell,
} from './cell-readers';
import { CSV_FORMATS } from './csv-formats';
import { readCsv } from './read-csv';

// Rent rolls mark a vacancy in the tenant column.
const VACANCY_PATTERN = /^\(?(?:vacant|空室|空き?|募集中)\)?$/i;
const NON_MONTHLY_HEADER_PATTERN = /annual|year|week|年額|年間|単価/i;

/** Reads a table of units with their current tenancies. */
export function parseRentRollCsv(bytes: Uint8Array, options: CsvReadOptions): CsvReadResult<RentRollCsvRow> {
  return readCsv(bytes, CSV_FORMATS.rentRoll, options, (row) => ({
    rowNumber: row.rowNumber,
    buildingName: readText(row, 'buildingName'),
    unit: parseInput(unitInputSchema, {
      label: readUnitLabel(row, 'label'),
      layout: readText(row, 'layout'),
      areaM2: readArea(row),
      standardRent: readMoney(row, 'standardRent') ?? readRent(row),
    }),
    moveIn: readMoveIn(row, options.today),
  }));
}

function readRent(row: DataRow): number {
  if (NON_MONTHLY_HEADER_PATTERN.test(findColumn(row, 'rent')?.name ?? '')) {
    rejectCell(row, 'rent', 'Rents are kept per month. Choose the column with the monthly rent.');
  }
  return (
    readMoney(row, 'rent') ??
    rejectCell(row, 'rent', 'Enter the rent. For a vacant unit, enter the rent you ask.')
  );
}

function readMoveIn(row: DataRow, today: IsoDate): MoveInInput | null {
  const startDate = readDate(row, 'startDate');
  const endDate = readDate(row, 'endDate');
  const tenantText = readValueText(row, 'tenantName');
  const isMarkedVacant = VACANCY_PATTERN.test(tenantText ?? '');
  if (startDate === null) {
    if (endDate === null && (tenantText === null || isMarkedVacant)) return null;
    rejectCell(row, 'startDate', "Enter this tenant's move-in date.");
  }
  if (isMarkedVacant && endDate === null) {
    rejectCell(row, 'startDate', 'This unit is marked vacant. Remove the move-in date, or name the tenant.');
  }
  const moveIn = {
    startDate,
    endDate,
    rent: readRent(row),
    commonFee: readMoney(row, 'commonFee') ?? 0,
    deposit: readMoney(row, 'deposit') ?? 0,
    tenantName: isMarkedVacant ? null : readText(row, 'tenantName'),
    moveOutReason: null,
    notes: null,
  };
  return validateMoveIn(moveIn, null, today);
}
