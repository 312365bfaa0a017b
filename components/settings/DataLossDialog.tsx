import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { FlexibleRow } from '@/components/ui/FlexibleRow';
import type { ModalLayerProps } from '@/components/ui/ModalLayer';
import { useSettings } from '@/lib/hooks/use-settings';
import type { RowCounts } from '@/types/notebook';

import { formatLastExport } from './settings-text';
import { useExportFlow } from './use-export-flow';

type DataLossDialogProps = ModalLayerProps & {
  confirmLabel: string;
  storedCounts: RowCounts;
  onConfirm: () => void;
};

/** Confirms an action that discards the stored notebook, and offers to export it unless it is empty. */
export function DataLossDialog({
  title,
  confirmLabel,
  storedCounts,
  onConfirm,
  onClose,
  children,
}: DataLossDialogProps): ReactElement {
  const { lastExportedAt } = useSettings();
  const exportFlow = useExportFlow();
  const hasData = storedCounts.buildings > 0;
  if (exportFlow.dialog) return exportFlow.dialog;
  return (
    <AppDialog title={title} onClose={onClose}>
      {children}
      {hasData && (
        <>
          <AppText variant="label">Last export: {formatLastExport(lastExportedAt)}</AppText>
          <AppButton
            label="Export first"
            icon="export-variant"
            variant="tonal"
            onPress={exportFlow.startFlow}
          />
        </>
      )}
      <FlexibleRow>
        <AppButton label="Cancel" variant="outlined" onPress={onClose} />
        <AppButton label={confirmLabel} variant={hasData ? 'destructive' : 'filled'} onPress={onConfirm} />
      </FlexibleRow>
    </AppDialog>
  );
}
