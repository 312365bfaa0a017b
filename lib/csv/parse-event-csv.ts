import {
  COST_CATEGORY_METADATA,
  EVENT_STATUS_METADATA,
  EVENT_TYPE_METADATA,
} from '@/lib/constants/event-metadata';
import { MAX_NAME_LENGTH } from '@/lib/constants/limits';
import { assertDatesWithinLimit } from '@/lib/domain/date-limit';
import { isTenancyEventType } from '@/lib/domain/tenancy';
import { truncateText } from '@/lib/utils/format-text';
import { buildEnumOptions } from '@/lib/utils/select-options';
import { eventInputSchema } from '@/lib/validations/event';
import { parseInput } from '@/lib/validations/parse-input';
import type { IsoDate } from '@/types/common';
import type { CsvReadOptions, CsvReadResult, EventCsvRow } from '@/types/csv';
import { COST_CATEGORIES, EVENT_STATUSES, EVENT_TYPES } from '@/types/event';

import {
  type DataRow,
  readDate,
  readMoney,
  readOption,
  readText,
  readUnitLabel,
  rejectCell,
} from './cell-readers';
import { CSV_FORMATS } from './csv-formats';
import { appendToNotes } from './event-notes';
import { readCsv } from './read-csv';

const TYPE_OPTIONS = buildEnumOptions(EVENT_TYPES, EVENT_TYPE_METADATA);
const STATUS_OPTIONS = buildEnumOptions(EVENT_STATUSES, EVENT_STATUS_METADATA);
const CATEGORY_OPTIONS = buildEnumOptions(COST_CATEGORIES, COST_CATEGORY_METADATA);
const BOOLEAN_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const eventValuesSchema = eventInputSchema.omit({ buildingId: true, unitId: true, equipmentId: true });

/** Reads a table of records. The rules that depend on stored data are applied by `resolveEventRows`. */
export function parseEventCsv(bytes: Uint8Array, options: CsvReadOptions): CsvReadResult<EventCsvRow> {
  return readCsv(bytes, CSV_FORMATS.events, options, (row) => readEventRow(row, options.today));
}

function readEventRow(row: DataRow, today: IsoDate): EventCsvRow {
  const type = readOption(row, 'type', TYPE_OPTIONS) ?? 'repair';
  if (isTenancyEventType(type)) {
    rejectCell(
      row,
      'type',
      'Move-ins, move-outs and rent changes are skipped. Import a rent roll, or record them on their unit.',
    );
  }
  const fullTitle = readText(row, 'title') ?? '';
  const title = truncateText(fullTitle, MAX_NAME_LENGTH);
  const unassignedValues = row.columns
    .filter(({ field }) => field === null)
    .map(({ name, index }) => ({ label: name, value: row.cells[index] }));

  const values = parseInput(eventValuesSchema, {
    type,
    date: readDate(row, 'date'),
    title,
    cost: readMoney(row, 'cost'),
    costCategory: readOption(row, 'costCategory', CATEGORY_OPTIONS),
    counterpart: readText(row, 'counterpart'),
    status: readOption(row, 'status', STATUS_OPTIONS) ?? 'done',
    isReplacement: readOption(row, 'isReplacement', BOOLEAN_OPTIONS),
    notes: appendToNotes(readText(row, 'notes'), [
      { label: 'Full title', value: title === fullTitle ? null : fullTitle },
      ...unassignedValues,
    ]),
  });
  assertDatesWithinLimit(['date'], values, null, today);
  return {
    rowNumber: row.rowNumber,
    ...values,
    buildingName: readText(row, 'buildingName'),
    unitLabel: readUnitLabel(row, 'unitLabel'),
    equipmentName: readText(row, 'equipmentName'),
  };
}
