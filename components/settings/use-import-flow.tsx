import { useState } from 'react';

import { readBackupFile } from '@/lib/backup/read-backup-file';
import { useCountRows, useReplaceAllData } from '@/lib/hooks/use-backup';
import { useServices } from '@/lib/services/services-context';
import type { Backup } from '@/types/notebook';

import { DataLossDialog } from './DataLossDialog';
import { ImportComparison, type PendingImport } from './ImportComparison';
import { type DataFlow, useDataTask } from './use-data-task';

const READ_FAILURE = {
  title: "Couldn't import this file",
  message: 'The file could not be opened. If it is in online storage, download it to this phone first.',
};
const WRITE_FAILURE = {
  title: "Couldn't save; try again",
  message: 'The import did not finish. Check that the phone has free storage.',
};

export function useImportFlow(): DataFlow {
  const { files } = useServices();
  const countRows = useCountRows();
  const replaceAllData = useReplaceAllData();
  const { runTask, trackProgress, taskDialog } = useDataTask();
  const [pendingImport, setPendingImport] = useState<PendingImport | null>(null);

  async function pickBackup(): Promise<void> {
    const file = await files.pickFile();
    if (file === null) return;
    const backup = await trackProgress('Checking the file', (onProgress) => readBackupFile(file, onProgress));
    setPendingImport({ fileName: file.name, backup, storedCounts: await countRows() });
  }

  async function importBackup(backup: Backup): Promise<void> {
    await trackProgress('Importing', (onProgress) => replaceAllData({ backup, onProgress }));
    setPendingImport(null);
  }

  const confirmationDialog = pendingImport && (
    <DataLossDialog
      title="Import this file?"
      confirmLabel={pendingImport.storedCounts.buildings > 0 ? 'Replace data' : 'Import'}
      storedCounts={pendingImport.storedCounts}
      onConfirm={() => runTask(WRITE_FAILURE, () => importBackup(pendingImport.backup))}
      onClose={() => setPendingImport(null)}
    >
      <ImportComparison {...pendingImport} />
    </DataLossDialog>
  );
  return { startFlow: () => runTask(READ_FAILURE, pickBackup), dialog: taskDialog ?? confirmationDialog };
}
