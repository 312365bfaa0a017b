import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PickerChip } from '@/components/ui/PickerChip';
import { Section } from '@/components/ui/Section';
import { reassignColumn } from '@/lib/csv/csv-columns';
import { CSV_FORMATS, findFieldDefinition } from '@/lib/csv/csv-formats';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatNumber } from '@/lib/utils/format-number';
import type { CsvColumn, CsvField, CsvKind } from '@/types/csv';
import type { CsvImportOptions } from '@/types/csv-import';
import type { SelectOption } from '@/types/presentation';

import { abbreviateCell, IMPORT_TEXT } from './import-text';

const MAX_LABEL_LENGTH = 24;

type ColumnSectionProps = {
  kind: CsvKind;
  columns: readonly CsvColumn[];
  onChange: (changes: CsvImportOptions) => void;
};

/** Displays the field of each column, and lets the user assign another. */
export function ColumnSection({ kind, columns, onChange }: ColumnSectionProps): ReactElement | null {
  if (columns.length === 0) return null;
  const options: SelectOption<CsvField | null>[] = [
    ...CSV_FORMATS[kind].fields.map(({ field, label, isRequired }) => ({
      value: field,
      label,
      description: isRequired ? 'Required' : undefined,
    })),
    { value: null, label: IMPORT_TEXT[kind].unassignedLabel },
  ];
  return (
    <Section title="Columns" detail="Tap one to change how it is read">
      <View style={layoutStyles.wrapRow}>
        {columns.map((column) => (
          <PickerChip
            key={column.index}

            pickerTitle={formatPickerTitle(column)}
            options={options}
            value={column.field}
            formatLabel={(fieldLabel) =>
              formatAssignment(column, fieldLabel) + formatMultiplier(column, kind)
            }
            isHighlighted={column.field !== null}
            onChange={(field) => onChange({ columnMapping: reassignColumn(columns, column.index, field) })}
          />
        ))}
      </View>
    </Section>
  );
}

function formatPickerTitle({ name, sampleValue }: CsvColumn): string {
  const example = sampleValue === null ? '' : ` (${abbreviateCell(sampleValue, MAX_LABEL_LENGTH)})`;
  return `What is “${abbreviateCell(name, MAX_LABEL_LENGTH)}”${example}?`;
}

function formatAssignment({ name }: CsvColumn, fieldLabel: string): string {
  return name === fieldLabel ? name : `${abbreviateCell(name, MAX_LABEL_LENGTH)} → ${fieldLabel}`;
}

function formatMultiplier({ field, moneyMultiplier }: CsvColumn, kind: CsvKind): string {
  const isMoney = findFieldDefinition(CSV_FORMATS[kind], field)?.valueType === 'money';
  return isMoney && moneyMultiplier !== 1 ? ` × ${formatNumber(moneyMultiplier)}` : '';
}
