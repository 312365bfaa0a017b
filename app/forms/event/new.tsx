import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import type { EventPrefill } from '@/components/events/event-routes';
import { NewEventScreen } from '@/components/events/EventFormScreen';

export default function NewEventRoute(): ReactElement {
  return <NewEventScreen initialPrefill={useLocalSearchParams<EventPrefill>()} />;
}
