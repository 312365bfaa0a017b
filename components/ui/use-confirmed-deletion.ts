import { reportWriteError } from '@/lib/utils/toasts';

import { useConfirmation } from './ConfirmationProvider';

export type Deletion = {
  title: string;
  /** Returns the sentence that states, in counts, what else is deleted or kept. */
  describeEffect: () => string | Promise<string>;
  /** Deletes the entity and navigates away from it. */
  onConfirm: () => Promise<void>;
};

/** Returns a press handler that asks for confirmation, deletes, and reports a failure. */
export function useConfirmedDeletion({ title, describeEffect, onConfirm }: Deletion): () => Promise<void> {
  const requestConfirmation = useConfirmation();
  return async () => {
    try {
      const message = `${await describeEffect()} This can't be undone.`;
      if (await requestConfirmation({ title, message, confirmLabel: 'Delete' })) await onConfirm();
    } catch (error) {
      reportWriteError(error);
    }
  };
}
