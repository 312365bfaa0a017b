import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowContent } from '@/components/ui/ListRow';
import { useSettings } from '@/lib/hooks/use-settings';
import { joinDetails } from '@/lib/utils/format-text';

import { DataFlowRow } from './DataFlowRow';
import { formatLastExport } from './settings-text';
import { TitledCard } from './TitledCard';
import { useExportFlow } from './use-export-flow';
import { useImportFlow } from './use-import-flow';

export function BackupCard(): ReactElement {
  const lastExportText = formatLastExport(useSettings().lastExportedAt);
  const exportFlow = useExportFlow();
  const importFlow = useImportFlow();
  return (
    <TitledCard title="Your data">
      <DataFlowRow
        flow={exportFlow}
        title="Export all data"
        hint="One file to keep somewhere safe"
        icon="export-variant"
        tone="primary"
      />
      <View accessible role="group" aria-label={joinDetails('Last export', lastExportText)}>
        <RowContent
          title="Last export"
          icon="history"
          tone="neutral"
          trailing={<AppText tone="neutral">{lastExportText}</AppText>}
        />
      </View>
      <DataFlowRow
        flow={importFlow}
        title="Import from a file"
        hint="Replaces this notebook with an export"
        icon="tray-arrow-down"
        tone="info"
      />
    </TitledCard>
  );
}
