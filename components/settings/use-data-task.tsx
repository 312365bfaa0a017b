import { type ReactElement, useRef, useState } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { BackupError } from '@/lib/backup/backup-error';
import type { ProgressListener } from '@/types/notebook';

import { ProgressDialog, type ProgressDialogProps } from './ProgressDialog';

/** An export, import or erase. The caller renders `dialog`, which is null while the flow is idle. */
export type DataFlow = { startFlow: () => void; dialog: ReactElement | null };

/** `outcome` states the condition of the notebook after the failure. */
type FailureText = { title: string; message: string; outcome?: string };

type DataTask = {
  /**
   * Runs `task` unless one is running, and resolves to whether it completed. A failure opens a dialog
   * with `failureText`, whose message a `BackupError` replaces.
   */
  runTask(failureText: FailureText, task: () => Promise<void>): Promise<boolean>;
  /** Displays a progress dialog until `operation` settles. */
  trackProgress<Result>(
    title: string,
    operation: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result>;
  /** The progress or failure dialog, if one is open. */
  taskDialog: ReactElement | null;
};

export function useDataTask(): DataTask {
  const [progress, setProgress] = useState<ProgressDialogProps | null>(null);
  const [failure, setFailure] = useState<FailureText | null>(null);
  // State updates are asynchronous, so only a ref can block a second press within the same frame.
  const isRunningRef = useRef(false);

  const failureDialog = failure && (
    <AppDialog title={failure.title} onClose={() => setFailure(null)}>
      <AppText role="alert" selectable>
        {failure.message}
      </AppText>
      <AppText tone="neutral">{failure.outcome ?? 'Nothing in your notebook has changed.'}</AppText>
      <AppButton label="Close" variant="outlined" onPress={() => setFailure(null)} />
    </AppDialog>
  );

  return {
    async runTask(failureText, task) {
      if (isRunningRef.current) return false;
      isRunningRef.current = true;
      try {
        await task();
        return true;
      } catch (error) {
        setFailure(
          error instanceof BackupError ? { ...failureText, message: error.userMessage } : failureText,
        );
        return false;
      } finally {
        isRunningRef.current = false;
      }
    },

    async trackProgress(title, operation) {
      setProgress({ title, completedFraction: 0 });
      try {
        return await operation((completedFraction) => setProgress({ title, completedFraction }));
      } finally {
        setProgress(null);
      }
    },

    taskDialog: progress ? <ProgressDialog {...progress} /> : failureDialog,
  };
}
