import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { AppButton } from '@/components/ui/AppButton';
import { AppCard, DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { RowContent } from '@/components/ui/ListRow';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { RADII, SPACING } from '@/lib/theme/tokens';
import type { CsvKind } from '@/types/csv';

import { FooterLayout } from './FooterLayout';
import { IMPORT_TEXT } from './import-text';

type ImportGuideScreenProps = { kind: CsvKind; subtitle: string; onPickFile: () => void };

/** The state of an import before a file is picked. */
export function ImportGuideScreen({ kind, subtitle, onPickFile }: ImportGuideScreenProps): ReactElement {
  const { title, guide, exampleRows, rowNoun } = IMPORT_TEXT[kind];
  const isStacked = useIsLayoutStacked();
  return (
    <FooterLayout footer={<AppButton label="Choose file" icon="folder-open-outline" onPress={onPickFile} />}>
      <Screen title={title} subtitle={subtitle}>
        <AppCard>
          {/* The table illustrates the text, and its three columns do not fit with large text. */}
          {!isStacked && <ExampleTable rows={exampleRows} />}
          <AppText>{guide}</AppText>
        </AppCard>
        <DividedCard>
          <RowContent
            icon="content-save-outline"
            tone="info"
            title="Save your sheet as CSV"
            subtitle="In Excel: File, Save As, CSV. Headers can be English or Japanese, in any order."
          />
          <RowContent
            icon="table-eye"
            tone="accent"
            title="Check the preview"
            subtitle="You see how every row was read before anything is saved."
          />
          <RowContent
            icon="shield-check-outline"
            title="Import only adds"
            subtitle={`A ${rowNoun} that is already in your notebook is skipped and stays as it is.`}
          />
        </DividedCard>
      </Screen>
    </FooterLayout>
  );
}

function ExampleTable({ rows }: { rows: readonly (readonly string[])[] }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Example: ${rows.join('; ')}`} style={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}>
          {cells.map((cell, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, columnIndex > 0 && styles.ruledCell]}>
              <AppText
                variant="secondary"
                isBold={rowIndex === 0}
                tone={rowIndex === 0 ? 'primary' : undefined}
              >
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  table: { overflow: 'hidden', borderRadius: RADII.control, borderWidth: 1, borderColor: theme.border },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: theme.tones.primary.tint },
  bodyRow: { borderTopWidth: 1, borderColor: theme.border },
  cell: { flex: 1, paddingLeft: 5, paddingVertical: SPACING.inline },
  ruledCell: { borderLeftWidth: 1, borderColor: theme.border },
}));
