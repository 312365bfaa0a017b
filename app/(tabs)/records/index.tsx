import type { ReactElement } from 'react';

import { EventListScreen } from '@/components/events/EventListScreen';

export default function EventListRoute(): ReactElement {
  return <EventListScreen scope={{}} subtitle="Newest first" isTabRoot />;
}
