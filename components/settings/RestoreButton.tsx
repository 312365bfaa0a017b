import type { ReactElement } from 'react';

import { TextButton } from '@/components/ui/TextButton';

import { useImportFlow } from './use-import-flow';

export function RestoreButton(): ReactElement {
  const { startFlow, dialog } = useImportFlow();
  return (
    <>
      <TextButton label="New phone? Restore from a file" onPress={startFlow} />
      {dialog}
    </>
  );
}
