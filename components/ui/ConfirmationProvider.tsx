import { type ReactElement, type ReactNode, useState } from 'react';

import { createRequiredContext } from '@/lib/utils/required-context';

import { AppButton } from './AppButton';
import { AppDialog } from './AppDialog';
import { AppText } from './AppText';
import { FlexibleRow } from './FlexibleRow';

type Confirmation = { title: string; message: string; confirmLabel: string; cancelLabel?: string };

/** Opens a dialog for a destructive action and resolves to whether the user confirmed it. */
type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmationContext');
export { useConfirmation };

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<(Confirmation & { resolve: (isConfirmed: boolean) => void }) | null>(
    null,
  );

  const requestConfirmation: RequestConfirmation = (confirmation) =>
    new Promise((resolve) => setRequest({ ...confirmation, resolve }));

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <AppDialog title={request.title} onClose={() => resolveRequest(false)}>
          <AppText tone="neutral">{request.message}</AppText>
          <FlexibleRow>
            <AppButton
              label={request.cancelLabel ?? 'Cancel'}
              variant="outlined"
              onPress={() => resolveRequest(false)}
            />
            <AppButton
              label={request.confirmLabel}
              variant="destructive"
              onPress={() => resolveRequest(true)}
            />
          </FlexibleRow>
        </AppDialog>
      )}
    </ConfirmationContext>
  );
}
