import { type ReactElement, useState } from 'react';

import { QueryFallback } from '@/components/screen/QueryFallback';
import { SectionListScreen } from '@/components/screen/SectionListScreen';
import { type FileSelection, useCsvPreview } from '@/lib/hooks/use-csv-import';
import type { Building } from '@/types/building';
import type { CsvImportOptions, CsvImportTarget } from '@/types/csv-import';

import { ColumnSection } from './ColumnSection';
import { FileCard } from './FileCard';
import { FooterLayout } from './FooterLayout';
import { IMPORT_TEXT } from './import-text';
import { ImportButton } from './ImportButton';
import { ImportPrompt, isInputRequired } from './ImportPrompt';
import { buildRowEntries, type RowGroup } from './row-entries';

export type CsvImportProps = { target: CsvImportTarget; subtitle: string; buildings: readonly Building[] };

type CsvPreviewScreenProps = CsvImportProps & { selection: FileSelection; onPickFile: () => void };

export function CsvPreviewScreen({
  target,
  subtitle,
  buildings,
  selection,
  onPickFile,
}: CsvPreviewScreenProps): ReactElement {
  const [options, setOptions] = useState<CsvImportOptions>({});
  const [selectedGroup, setSelectedGroup] = useState<RowGroup | null>(null);
  const query = useCsvPreview(selection, target, options);
  const preview = query.data;
  const isReady = preview !== undefined && !isInputRequired(preview);
  const entries = isReady ? buildRowEntries(preview, selectedGroup, setSelectedGroup) : [];
  const updateOptions = (changes: CsvImportOptions): void => setOptions({ ...options, ...changes });

  return (
    <FooterLayout
      footer={isReady && <ImportButton preview={preview} isPreviewStale={query.isPlaceholderData} />}
    >
      <SectionListScreen
        title={IMPORT_TEXT[target.kind].title}
        subtitle={subtitle}
        entries={entries}
        header={
          <>
            <FileCard
              fileName={selection.file.name}
              options={options}
              preview={isReady ? preview : null}
              buildings={buildings}
              onChange={updateOptions}
              onPickFile={onPickFile}
            />
            {preview ? (
              <>
                <ImportPrompt
                  preview={preview}
                  buildings={buildings}
                  onChange={updateOptions}
                  onPickFile={onPickFile}
                />
                <ColumnSection kind={target.kind} columns={preview.columns} onChange={updateOptions} />
              </>
            ) : (
              <QueryFallback query={query} subject="this file" />
            )}
          </>
        }
      />
    </FooterLayout>
  );
}
