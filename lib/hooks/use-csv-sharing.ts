import { useRef } from 'react';

import { buildCsvFileName } from '@/lib/csv/csv-file-name';
import { writeCsv } from '@/lib/csv/write-csv';
import { useServices } from '@/lib/services/services-context';
import { showErrorToast } from '@/lib/utils/toasts';
import type { CsvTable } from '@/types/csv';

type ShareCsv = (
  fileNameParts: readonly string[],
  loadTable: () => CsvTable | Promise<CsvTable>,
) => Promise<void>;

/**
 * Returns a function that opens the share sheet with a table as a CSV file. It reports a failure in a
 * toast instead of rejecting, and ignores a call while the previous one is pending.
 */
export function useShareCsv(): ShareCsv {
  const { files } = useServices();
  const isSharingRef = useRef(false);
  return async (fileNameParts, loadTable) => {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    try {
      const textChunks = writeCsv(await loadTable());
      await files.shareFile({ name: buildCsvFileName(fileNameParts), mimeType: 'text/csv', textChunks });
    } catch {
      showErrorToast("Couldn't share the file; try again");
    } finally {
      isSharingRef.current = false;
    }
  };
}
