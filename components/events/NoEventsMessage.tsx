import type { ReactElement } from 'react';

import { NoBuildingsMessage } from '@/components/buildings/NoBuildingsMessage';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';

const MESSAGE_PROPS = { icon: 'notebook-outline', title: 'No records yet' } as const;

type NoEventsMessageProps = { hasBuildings: boolean; onAddEvent: () => void; onImportEvents: () => void };

export function NoEventsMessage({
  hasBuildings,
  onAddEvent,
  onImportEvents,
}: NoEventsMessageProps): ReactElement {
  if (!hasBuildings) {
    return (
      <NoBuildingsMessage
        {...MESSAGE_PROPS}
        message="Add a building first. Its repairs, calls and move-ins will appear here."
      />
    );
  }
  return (
    <EmptyMessage
      {...MESSAGE_PROPS}
      message="Log repairs, inspections and calls as they happen, and find them again years later."
    >
      <AppButton label="Add record" icon="plus" onPress={onAddEvent} />
      <AppButton label="Import records" icon="table-arrow-down" variant="tonal" onPress={onImportEvents} />
    </EmptyMessage>
  );
}
