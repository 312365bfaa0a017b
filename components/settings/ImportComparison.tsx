import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { TableHeader, TableRow } from '@/components/ui/TableRow';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { compareRowCounts } from '@/lib/backup/row-counts';
import { TABLE_METADATA } from '@/lib/constants/table-metadata';
import { formatNumber } from '@/lib/utils/format-number';
import type { Backup, RowCounts } from '@/types/notebook';

import { formatTimestampDate } from './settings-text';

export type PendingImport = { fileName: string; backup: Backup; storedCounts: RowCounts };

/** The file's date and row counts beside those of the stored notebook. */
export function ImportComparison({ fileName, backup, storedCounts }: PendingImport): ReactElement {
  const isStacked = useIsLayoutStacked();
  return (
    <>
      <View>
        <AppText isBold>{fileName}</AppText>
        <AppText variant="secondary" tone="neutral">
          {backup.exportedAt === null
            ? 'No export date'
            : `Exported ${formatTimestampDate(backup.exportedAt)}`}
        </AppText>
      </View>
      {storedCounts.buildings > 0 && (
        <AppText tone="neutral">
          {"The file replaces everything in this phone's notebook. This can't be undone."}
        </AppText>
      )}
      <DividedCard>
        {!isStacked && <TableHeader columns={['Contents', 'File', 'This phone']} />}
        <View>
          {compareRowCounts(backup, storedCounts).map(({ table, fileRowCount, storedRowCount }) => (
            <TableRow
              key={table}
              label={TABLE_METADATA[table].label}
              cells={[
                { column: 'File', value: formatNumber(fileRowCount) },
                { column: 'This phone', value: formatNumber(storedRowCount) },
              ]}
            />
          ))}
        </View>
      </DividedCard>
    </>
  );
}
