import type { PickedFile } from '@/lib/services/app-services';
import type { IsoDate } from '@/types/common';
import type { CsvReadOptions, CsvReadResult } from '@/types/csv';
import type {
  CsvImportOptions,
  CsvImportRequest,
  CsvImportTarget,
  CsvPreview,
  ImportPlan,
} from '@/types/csv-import';

import { findFileSizeError } from './decode-csv';
import { parseEventCsv } from './parse-event-csv';
import { parseRentRollCsv } from './parse-rent-roll-csv';
import { buildFailedResult } from './read-csv';

type PreviewOptions = CsvImportOptions & { today: IsoDate };

export async function loadCsvPreview(
  file: PickedFile,
  target: CsvImportTarget,
  options: PreviewOptions,
  planImport: (request: CsvImportRequest) => Promise<ImportPlan>,
): Promise<CsvPreview> {
  const { request, errors, ...layout } = await readRequest(file, target, options);
  const plan = await planImport(request);
  const rowErrors = [...errors.filter((error) => error.code === 'invalidRow'), ...plan.errors];
  return {
    ...layout,
    ...plan,
    request,
    fileError: errors.find((error) => error.code !== 'invalidRow') ?? null,
    errors: rowErrors.sort((first, second) => first.rowNumber - second.rowNumber),
  };
}

async function readRequest(
  file: PickedFile,
  target: CsvImportTarget,
  options: PreviewOptions,
): Promise<Omit<CsvReadResult<unknown>, 'rows'> & { request: CsvImportRequest }> {
  if (target.kind === 'rentRoll') {
    const { rows, ...result } = await parseFile(file, parseRentRollCsv, options);
    return { ...result, request: { ...target, rows } };
  }
  const { rows, ...result } = await parseFile(file, parseEventCsv, options);
  return { ...result, request: { ...target, rows, buildingAssignments: options.buildingAssignments } };
}

/** Rejects an oversized file without reading it. */
async function parseFile<Row>(
  file: PickedFile,
  parseCsv: (bytes: Uint8Array, options: CsvReadOptions) => CsvReadResult<Row>,
  options: CsvReadOptions,
): Promise<CsvReadResult<Row>> {
  const sizeError = findFileSizeError(file.byteCount);
  return sizeError ? buildFailedResult(sizeError) : parseCsv(await file.readBytes(), options);
}
