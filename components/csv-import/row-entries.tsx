import type { ReactElement } from 'react';
import { View } from 'react-native';

import { buildSectionEntries, type ListEntry } from '@/components/screen/SectionListScreen';
import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Section } from '@/components/ui/Section';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatCount } from '@/lib/utils/format-number';
import type { CsvPreview } from '@/types/csv-import';

import { PreviewRow, type PreviewRowData } from './PreviewRow';

// The first non-empty group is selected initially, so that errors are seen before the import.
const ROW_GROUPS = [
  {
    value: 'errors',
    label: 'Problems',
    hint: 'These rows are left out. You can fix them and import the file again.',
  },
  { value: 'newRows', label: 'To add', hint: 'Nothing is saved until you import.' },
  {
    value: 'duplicateRows',
    label: 'Duplicates',
    hint: 'These are already in your notebook and are skipped.',
  },
  { value: 'skippedRows', label: 'Skipped', hint: 'Titles and totals are not imported.' },
] as const;

export type RowGroup = (typeof ROW_GROUPS)[number]['value'];

/** Returns the list entries of the group filter and of the rows in the selected group. */
export function buildRowEntries(
  preview: CsvPreview,
  selectedGroup: RowGroup | null,
  onSelectGroup: (group: RowGroup) => void,
): ListEntry[] {
  const groups = ROW_GROUPS.map((group) => ({ ...group, count: preview[group.value].length })).filter(
    ({ count }) => count > 0,
  );
  const group = groups.find(({ value }) => value === selectedGroup) ?? groups[0];
  if (!group) return [{ key: 'empty', type: 'empty', renderEntry: renderEmptyMessage }];

  const { emptyRowCount } = preview;
  return buildSectionEntries<PreviewRowData>({
    key: 'rows',
    heading: (
      <View style={layoutStyles.listItem}>
        <Section
          title="Rows"
          detail={emptyRowCount > 0 ? `${formatCount(emptyRowCount, 'empty row')} skipped` : undefined}
        >
          <ChipGroup label="Rows" options={groups} value={group.value} onChange={onSelectGroup} />
          <AppText variant="secondary" tone="neutral">
            {group.hint}
          </AppText>
        </Section>
      </View>
    ),
    items: preview[group.value],
    renderItem: (row) => <PreviewRow row={row} />,
  });
}

function renderEmptyMessage(): ReactElement {
  return (
    <EmptyMessage
      icon="table-off"
      tone="accent"
      title="No rows"
      message="This file has a header and nothing below it. Check that you saved the right sheet."
    />
  );
}
