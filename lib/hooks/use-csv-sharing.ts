import { useRef } from 'react';
import { toast } from 'sonner-native';

import { buildCsvFileName } from '@/lib/csv/csv-file-name';
import { buildEventTable, buildRentRollTable } from '@/lib/csv/export-tables';
import { writeCsv } from '@/lib/csv/write-csv';
import { useServices } from '@/lib/services/services-context';
import { showErrorToast } from '@/lib/utils/toasts';
import type { Building } from '@/types/building';
import type { CsvTable } from '@/types/csv';
import type { EventFilter } from '@/types/event';

import { useRepository } from './use-repository';
import { useToday } from './use-today';

const PROGRESS_TOAST_DELAY_MS = 400;

type TableLoader = () => CsvTable | Promise<CsvTable>;
type ShareCsv = (fileNameParts: readonly string[], loadTable: TableLoader) => Promise<void>;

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
      const textChunks = writeCsv(await loadWithProgressToast(loadTable));
      await files.shareFile({ name: buildCsvFileName(fileNameParts), mimeType: 'text/csv', textChunks });
    } catch {
      showErrorToast("Couldn't share the file; try again");
    } finally {
      isSharingRef.current = false;
    }
  };
}

export function useShareEventsCsv(filter: EventFilter): () => Promise<void> {
  const repository = useRepository();
  const shareCsv = useShareCsv();
  const today = useToday();
  return () =>
    shareCsv(['records', today], () =>
      buildEventTable((limit, cursor) => repository.listEvents(filter, limit, cursor)),
    );
}

export function useShareRentRollCsv(building: Building): () => Promise<void> {
  const repository = useRepository();
  const shareCsv = useShareCsv();
  const today = useToday();
  return () =>
    shareCsv(['rent roll', building.name, today], async () => {
      const overview = await repository.getBuildingOverview(building.id, today);
      if (overview === null) throw new Error(`no building has id ${building.id}`);
      return buildRentRollTable(overview);
    });
}

async function loadWithProgressToast(loadTable: TableLoader): Promise<CsvTable> {
  let toastId: string | number | undefined;
  const timeoutId = setTimeout(() => {
    toastId = toast.loading('Preparing the file…', { duration: Infinity });
  }, PROGRESS_TOAST_DELAY_MS);
  try {
    return await loadTable();
  } finally {
    clearTimeout(timeoutId);
    if (toastId !== undefined) toast.dismiss(toastId);
  }
}
