import type { ReactElement } from 'react';

import { HeaderButton } from './HeaderButton';
import { type Deletion, useConfirmedDeletion } from './use-confirmed-deletion';

export function DeleteButton({
  accessibilityLabel,
  ...deletion
}: Deletion & { accessibilityLabel: string }): ReactElement {
  const confirmDeletion = useConfirmedDeletion(deletion);
  return (
    <HeaderButton
      icon="trash-can-outline"
      accessibilityLabel={accessibilityLabel}
      onPress={confirmDeletion}
    />
  );
}
