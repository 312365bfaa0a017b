import { useCreateBackupFile, useShareBackupFile } from '@/lib/hooks/use-backup';

import { type DataFlow, useDataTask } from './use-data-task';

const EXPORT_FAILURE = {
  title: "Couldn't export",
  message: 'Check that the phone has free storage, then try again.',
};

export function useExportFlow(): DataFlow {
  const createBackupFile = useCreateBackupFile();
  const shareBackupFile = useShareBackupFile();
  const { runTask, trackProgress, taskDialog } = useDataTask();

  async function exportNotebook(): Promise<void> {
    await shareBackupFile(await trackProgress('Preparing your file', createBackupFile));
  }

  return { startFlow: () => runTask(EXPORT_FAILURE, exportNotebook), dialog: taskDialog };
}
