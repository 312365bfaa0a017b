import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuButton } from '@/components/ui/MenuButton';
import type { EventFilter } from '@/types/event';

export function EventListMenu({ filter }: { filter: EventFilter }): ReactElement {
  return (
    <MenuButton
      title="Records"
      items={[
        {
          label: 'Yearly summary',
          description: 'Rent, spending and occupancy',
          icon: 'calendar-check',
          onPress: () =>
            router.navigate({ pathname: '/records/summary', params: { buildingId: filter.buildingId } }),
        },
      ]}
    />
  );
}
