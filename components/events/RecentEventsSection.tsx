import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionFallback } from '@/components/screen/SectionFallback';
import { DividedCard } from '@/components/ui/AppCard';
import { DashedAddCard } from '@/components/ui/DashedAddCard';
import { Section } from '@/components/ui/Section';
import { useLatestEvents } from '@/lib/hooks/use-events';

import { openNewEventForm } from './event-routes';
import { EventRow } from './EventRow';

const RECENT_EVENT_COUNT = 5;

type RecentEventsSectionProps = {
  scope: { buildingId: string; unitId?: string; equipmentId?: string };
  /** The subtitle of the complete list. */
  scopeName: string;
};

export function RecentEventsSection({ scope, scopeName }: RecentEventsSectionProps): ReactElement {
  const query = useLatestEvents(scope, RECENT_EVENT_COUNT);
  const openEventList = (): void =>
    router.navigate({ pathname: '/buildings/records', params: { ...scope, scopeName } });
  const addEvent = (): void => openNewEventForm(scope);
  return (
    <Section
      title="Recent records"
      seeAllAction={{ accessibilityLabel: 'See all records', onPress: openEventList }}
      addAction={{ accessibilityLabel: 'Add record', onPress: addEvent }}
    >
      {!query.isSuccess && <SectionFallback query={query} subject="the records" />}
      {query.isSuccess && query.data.length === 0 && (
        <DashedAddCard
          icon="notebook-outline"
          title="No records yet"
          message="Log repairs, inspections and calls as they happen."
          onPress={addEvent}
        />
      )}
      {query.isSuccess && query.data.length > 0 && (
        <DividedCard>
          {query.data.map((event) => (
            <EventRow key={event.id} event={event} isBuildingHidden />
          ))}
        </DividedCard>
      )}
    </Section>
  );
}
