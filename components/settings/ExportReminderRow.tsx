import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { isExportReminderDue } from '@/lib/domain/export-reminder';
import { useSettings } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';

import { DataFlowRow } from './DataFlowRow';
import { formatTimestampDate } from './settings-text';
import { useExportFlow } from './use-export-flow';

export function ExportReminderRow(): ReactElement | null {
  const { firstUnexportedChangeAt } = useSettings();
  const today = useToday();
  const exportFlow = useExportFlow();
  if (firstUnexportedChangeAt === null || !isExportReminderDue(firstUnexportedChangeAt, today)) return null;
  return (
    <DividedCard>
      <DataFlowRow
        flow={exportFlow}
        title="Export a copy"
        hint={`Unexported changes since ${formatTimestampDate(firstUnexportedChangeAt)}`}
        icon="export-variant"
        tone="neutral"
      />
    </DividedCard>
  );
}
