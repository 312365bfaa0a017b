import { z } from 'zod';

import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import { formatNumber } from '@/lib/utils/format-number';
import { capitalizeText } from '@/lib/utils/format-text';
import { optionalNameSchema } from '@/lib/validations/fields';
import type { TableName } from '@/types/notebook';

/** A file that cannot be imported, or a notebook that cannot be exported. */
export class BackupError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.name = 'BackupError';
    this.userMessage = userMessage;
  }
}

/** `row` is the element `index` of `table` in the file. It may be invalid. */
export type RowLocation = { table: TableName; index: number; row: unknown };

const rowNameSchema = optionalNameSchema.catch(null);
const rowNamesSchema = z.object({
  name: rowNameSchema,
  title: rowNameSchema,
  label: rowNameSchema,
  id: rowNameSchema,
});

/** Both predicates complete a sentence whose subject is the row at `location`. */
export function createRowError(location: RowLocation, predicate: string, userPredicate: string): BackupError {
  return new BackupError(
    `${location.table}[${location.index}] ${predicate}`,
    `${describeRow(location)} ${userPredicate}`,
  );
}

/** Returns `Record “Pump seal” (entry 12)`. A row without a name is identified by its id. */
function describeRow({ table, index, row }: RowLocation): string {
  const names = rowNamesSchema.safeParse(row).data;
  const name = names?.name ?? names?.title ?? names?.label ?? names?.id;
  const quotedName = name ? ` “${name}”` : '';
  return `${capitalizeText(TABLE_METADATA[table].singular)}${quotedName} (entry ${formatNumber(index + 1)})`;
}
