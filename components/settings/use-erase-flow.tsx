import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useCountRows, useEraseAllData, usePurgeErasedData } from '@/lib/hooks/use-backup';
import { describeRowCounts } from '@/lib/utils/format-row-counts';
import { showSuccessToast } from '@/lib/utils/toasts';
import type { RowCounts } from '@/types/notebook';

import { DataLossDialog } from './DataLossDialog';
import { type DataFlow, useDataTask } from './use-data-task';

const ERASE_FAILURE = {
  title: "Couldn't erase",
  message: 'Try again. If that does not help, restart the phone.',
};
const PURGE_FAILURE = {
  title: "Couldn't finish erasing",
  message: "Traces of your records may remain in this phone's storage. Erase again to remove them.",
  outcome: 'Your notebook is now empty.',
};

export function useEraseFlow(): DataFlow {
  const countRows = useCountRows();
  const eraseAllData = useEraseAllData();
  const purgeErasedData = usePurgeErasedData();
  const { runTask, trackProgress, taskDialog } = useDataTask();
  const [storedCounts, setStoredCounts] = useState<RowCounts | null>(null);

  async function eraseNotebook(): Promise<void> {
    const isErased = await runTask(ERASE_FAILURE, () => trackProgress('Erasing', eraseAllData));
    if (!isErased) return;
    setStoredCounts(null);
    const isPurged = await runTask(PURGE_FAILURE, purgeErasedData);
    if (isPurged) showSuccessToast('All data erased');
  }

  const confirmationDialog = storedCounts && (
    <DataLossDialog
      title="Erase all data?"
      confirmLabel="Erase everything"
      storedCounts={storedCounts}
      onConfirm={eraseNotebook}
      onClose={() => setStoredCounts(null)}
    >
      <AppText tone="neutral">{describeErasure(storedCounts)}</AppText>
    </DataLossDialog>
  );
  return {
    startFlow: () => runTask(ERASE_FAILURE, async () => setStoredCounts(await countRows())),
    dialog: taskDialog ?? confirmationDialog,
  };
}

function describeErasure(storedCounts: RowCounts): string {
  if (storedCounts.buildings === 0) return 'Your notebook is already empty. This resets your settings.';
  return `This deletes ${describeRowCounts(storedCounts)} from this phone and resets your settings. This can't be undone.`;
}
