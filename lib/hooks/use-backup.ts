import { useMutation, useQueryClient } from '@tanstack/react-query';

import { serializeBackup } from '@/lib/backup/serialize-backup';
import type { OutputFile } from '@/lib/services/app-services';
import { useServices } from '@/lib/services/services-context';
import { scaleProgress } from '@/lib/utils/progress';
import type { Backup, ProgressListener, RowCounts } from '@/types/notebook';

import { type Mutation, useRepository, useRepositoryMutation } from './use-repository';

export function useCountRows(): () => Promise<RowCounts> {
  return useRepository().countRows;
}

export function useCreateBackupFile(): (onProgress: ProgressListener) => Promise<OutputFile> {
  const repository = useRepository();
  const { getCurrentTime } = useServices();
  return async (onProgress) => {
    const snapshot = await repository.getSnapshot(scaleProgress(onProgress, 0, 0.7));
    return serializeBackup(snapshot, getCurrentTime(), scaleProgress(onProgress, 0.7, 1));
  };
}

/** Opens the share sheet and records the export. It confirms nothing, since a cancel is not reported. */
export function useShareBackupFile(): Mutation<OutputFile> {
  const repository = useRepository();
  const { files } = useServices();
  const { mutateAsync: recordExport } = useMutation({ mutationFn: () => repository.recordExport() });
  return async (file) => {
    await files.shareFile(file);
    await recordExport();
  };
}

export function useReplaceAllData(): Mutation<{ backup: Backup; onProgress: ProgressListener }> {
  const removeCachedData = useRemoveCachedData();
  return useRepositoryMutation(async (repository, { backup, onProgress }) => {
    await repository.replaceAllData(backup, onProgress);
    removeCachedData();
  }, 'Notebook imported');
}

export function useEraseAllData(): Mutation<ProgressListener> {
  const removeCachedData = useRemoveCachedData();
  return useRepositoryMutation(async (repository, onProgress) => {
    await repository.eraseAllData(onProgress);
    removeCachedData();
  });
}

/** Removes the copies of erased rows from the database file and the cache directory. */
export function usePurgeErasedData(): () => Promise<void> {
  const repository = useRepository();
  const { files } = useServices();
  return async () => {
    await Promise.all([files.deleteCachedFiles(), repository.compactDatabase()]);
  };
}

/** Invalidation alone would let an unfocused screen display the previous notebook while it refetches. */
function useRemoveCachedData(): () => void {
  const queryClient = useQueryClient();
  return () => queryClient.removeQueries({ type: 'inactive' });
}
