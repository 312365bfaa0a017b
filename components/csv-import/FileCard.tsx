import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { RowContent } from '@/components/ui/ListRow';
import { type Metric, MetricRow } from '@/components/ui/MetricGrid';
import { PickerChip } from '@/components/ui/PickerChip';
import { TextButton } from '@/components/ui/TextButton';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import { formatNumber } from '@/lib/utils/format-number';
import type { CsvImportOptions, CsvPreview } from '@/types/csv-import';

import { BuildingChips, type PreviewControlProps } from './BuildingChips';
import { DATE_ORDER_OPTIONS, ENCODING_OPTIONS } from './import-text';

type FileCardProps = Omit<PreviewControlProps, 'preview'> & {
  fileName: string;
  options: CsvImportOptions;
  /** Null until the rows can be listed. */
  preview: CsvPreview | null;
  onPickFile: () => void;
};

/** The picked file, its row counts, and the answers that the user has given about it. */
export function FileCard({
  fileName,
  options,
  preview,
  buildings,
  onChange,
  onPickFile,
}: FileCardProps): ReactElement {
  const hasChips = Boolean(options.encoding ?? options.dateOrder ?? preview?.buildingAssignments.length);
  return (
    <DividedCard>
      <RowContent
        icon="file-delimited-outline"
        title={fileName}
        trailing={<TextButton label="Change" accessibilityLabel="Change file" onPress={onPickFile} />}
      />
      {preview && <MetricRow metrics={listRowCounts(preview)} />}
      {hasChips && (
        <View style={[layoutStyles.wrapRow, styles.chips]}>
          {preview && <BuildingChips preview={preview} buildings={buildings} onChange={onChange} />}
          {options.encoding && (
            <PickerChip
              pickerTitle="Saved as"
              options={ENCODING_OPTIONS}
              value={options.encoding}
              onChange={(encoding) => onChange({ encoding, columnMapping: undefined })}
            />
          )}
          {options.dateOrder && (
            <PickerChip
              pickerTitle="Date order"
              options={DATE_ORDER_OPTIONS}
              value={options.dateOrder}
              onChange={(dateOrder) => onChange({ dateOrder })}
            />
          )}
        </View>
      )}
    </DividedCard>
  );
}

function listRowCounts({ newRows, duplicateRows, errors }: CsvPreview): Metric[] {
  return [
    { label: 'To add', value: formatNumber(newRows.length), tone: 'primary' },
    { label: 'Duplicates', value: formatNumber(duplicateRows.length) },
    { label: 'Problems', value: formatNumber(errors.length), tone: errors.length > 0 ? 'danger' : undefined },
  ];
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: SPACING.card, paddingVertical: 4 } });
