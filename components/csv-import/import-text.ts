import { truncateText } from '@/lib/utils/format-text';
import type { CsvEncoding, CsvKind, DateOrder } from '@/types/csv';
import type { SelectOption } from '@/types/presentation';

type ImportText = {
  title: string;
  /** The singular noun of an imported row. */
  rowNoun: string;
  /** What happens to a column without a field. */
  unassignedLabel: string;
  guide: string;
  exampleRows: readonly (readonly string[])[];
};

export const IMPORT_TEXT: Record<CsvKind, ImportText> = {
  events: {
    title: 'Import records',
    rowNoun: 'record',
    unassignedLabel: 'Add to notes',
    guide:
      'One row for each record, with a date and a title. Cost, contractor, unit, building and notes are read too, and any other column goes into the notes.',
    exampleRows: [
      ['Date', 'Title', 'Cost'],
      ['2025-04-01', 'New pump', '420,000'],
      ['R7.6.15', '鍵交換', '1.2万円'],
    ],
  },
  rentRoll: {
    title: 'Import rent roll',
    rowNoun: 'unit',
    unassignedLabel: 'Leave out',
    guide:
      'One row for each unit, with its rent. Layout, area, tenant, common fee and deposit are read too. A unit with no tenant or move-in date is vacant.',
    exampleRows: [
      ['Unit', 'Rent', 'Move-in'],
      ['101', '62,000', '2024-04-01'],
      ['102', '6万円', ''],
    ],
  },
};

export const ENCODING_OPTIONS: readonly SelectOption<CsvEncoding>[] = [
  { value: 'shift_jis', label: 'Japanese Excel', description: 'Shift_JIS' },
  { value: 'windows-1252', label: 'Western Excel', description: 'Windows-1252' },
  { value: 'utf-16', label: 'Unicode text', description: 'UTF-16' },
];

export const DATE_ORDER_OPTIONS: readonly SelectOption<DateOrder>[] = [
  { value: 'dayFirst', label: 'Day first', description: '31/12/2025' },
  { value: 'monthFirst', label: 'Month first', description: '12/31/2025' },
];

/** Returns one line of at most `maxLength` code points, since the length of a cell is unbounded. */
export function abbreviateCell(cell: string, maxLength = 80): string {
  return truncateText(cell.replace(/\s+/g, ' '), maxLength);
}
