import { type ReactElement, useState } from 'react';

import { EventRow } from '@/components/events/EventRow';
import { MarkDoneDialog } from '@/components/events/MarkDoneDialog';
import { navigateBack } from '@/components/screen/navigate-back';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { buildSectionEntries, SectionListScreen } from '@/components/screen/SectionListScreen';
import { AppButton } from '@/components/ui/AppButton';
import { AttentionCard } from '@/components/ui/AttentionCard';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { ValueRow } from '@/components/ui/ValueRow';
import { openUnitDetail } from '@/components/units/unit-routes';
import { EVENT_TYPE_METADATA } from '@/lib/constants/event-metadata';
import { useAttentionItems } from '@/lib/hooks/use-health';
import { formatDate } from '@/lib/utils/format-date';
import { joinDetails } from '@/lib/utils/format-text';
import type { BuildingEvent } from '@/types/event';
import type { AttentionItems, ScheduledMove } from '@/types/health';

import { HealthItemCard } from './HealthItem';

export function AttentionScreen(): ReactElement {
  return (
    <QueryBoundary query={useAttentionItems()} title="Needs attention" subject="this list" layout="list">
      {(items) => <AttentionList items={items} />}
    </QueryBoundary>
  );
}

function AttentionList({ items: { equipment, openEvents, moves } }: { items: AttentionItems }): ReactElement {
  const [completingEvent, setCompletingEvent] = useState<BuildingEvent | null>(null);
  const entries = [
    ...buildSectionEntries({
      key: 'equipment',
      heading: <Section title="Equipment" detail={String(equipment.length)} />,
      items: equipment,
      renderItem: (item) => <HealthItemCard item={item} isBuildingShown />,
      hasSeparateCards: true,
    }),
    ...buildSectionEntries({
      key: 'openEvents',
      heading: <Section title="Open records" detail={String(openEvents.length)} />,
      items: openEvents,
      renderItem: (event) => (
        <AttentionCard tone="warning">
          <EventRow event={event} />
          <TextButton
            label="Mark done"
            icon="check"
            accessibilityLabel={`Mark done: ${event.title}`}
            onPress={() => setCompletingEvent(event)}
          />
        </AttentionCard>
      ),
      hasSeparateCards: true,
    }),
    ...buildSectionEntries({
      key: 'moves',
      heading: <Section title="Coming moves" detail={String(moves.length)} />,
      items: moves,
      renderItem: (move) => <ScheduledMoveRow move={move} />,
    }),
  ];
  return (
    <>
      <SectionListScreen
        title="Needs attention"
        subtitle="Across the buildings you own"
        entries={entries}
        emptyContent={
          <EmptyMessage
            icon="check-circle"
            tone="success"
            title="Nothing needs attention"
            message="No equipment is due, no record is open and nobody is moving."
          >
            <AppButton label="Back to Buildings" variant="tonal" onPress={navigateBack} />
          </EmptyMessage>
        }
      />
      {completingEvent && <MarkDoneDialog event={completingEvent} onClose={() => setCompletingEvent(null)} />}
    </>
  );
}

function ScheduledMoveRow({ move }: { move: ScheduledMove }): ReactElement {
  const { label, icon, tone } = EVENT_TYPE_METADATA[move.type];
  return (
    <ValueRow
      icon={icon}
      tone={tone}
      title={`${label} ${formatDate(move.date)}`}
      subtitle={joinDetails(move.buildingName, move.unitLabel, move.tenantName)}
      endIcon="chevron-right"
      onPress={() => openUnitDetail(move.unitId)}
    />
  );
}
