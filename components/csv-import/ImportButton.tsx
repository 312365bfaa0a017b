import { useNavigation } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';

import { navigateBack } from '@/components/screen/navigate-back';
import { AppButton } from '@/components/ui/AppButton';
import { useImportCsvRows } from '@/lib/hooks/use-csv-import';
import { formatCount } from '@/lib/utils/format-number';
import { reportWriteError, showSuccessToast } from '@/lib/utils/toasts';
import type { CsvPreview } from '@/types/csv-import';

import { IMPORT_TEXT } from './import-text';

type ImportButtonProps = {
  preview: CsvPreview;
  /** Whether `preview` predates the latest change of an option. */
  isPreviewStale: boolean;
};

export function ImportButton({ preview, isPreviewStale }: ImportButtonProps): ReactElement {
  const importRows = useImportCsvRows();
  const navigation = useNavigation();
  const [isImporting, setIsImporting] = useState(false);
  // State updates are asynchronous, so only a ref can block a second press within the same frame.
  const isImportingRef = useRef(false);
  const { request, newRows, errors } = preview;
  const { rowNoun } = IMPORT_TEXT[request.kind];

  async function runImport(): Promise<void> {
    if (isImportingRef.current || isPreviewStale) return;
    isImportingRef.current = true;
    setIsImporting(true);
    try {
      const addedCount = await importRows(request);
      const omissionText = errors.length > 0 ? `; ${formatCount(errors.length, 'row')} left out` : '';
      showSuccessToast(`${formatCount(addedCount, rowNoun)} added${omissionText}`);
      // The user can leave during a long import.
      if (navigation.isFocused()) navigateBack();
    } catch (error) {
      reportWriteError(error);
      isImportingRef.current = false;
      setIsImporting(false);
    }
  }

  if (newRows.length === 0)
    return <AppButton label="Close, nothing to add" variant="tonal" onPress={navigateBack} />;
  return (
    <AppButton
      label={`Import ${formatCount(newRows.length, rowNoun)}`}
      isBusy={isImporting || isPreviewStale}
      onPress={runImport}
    />
  );
}
