import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EventListScreen } from '@/components/events/EventListScreen';
import type { EventFilter } from '@/types/event';

export default function ScopedEventListRoute(): ReactElement {
  const { scopeName, ...scope } = useLocalSearchParams<EventFilter & { scopeName: string }>();
  return <EventListScreen scope={scope} subtitle={scopeName} />;
}
