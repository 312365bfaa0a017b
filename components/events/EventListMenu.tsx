import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { buildEventImportMenuItem } from '@/components/csv-import/import-routes';
import { MenuButton, type MenuItem } from '@/components/ui/MenuButton';
import { useShareEventsCsv } from '@/lib/hooks/use-csv-sharing';
import { formatCount } from '@/lib/utils/format-number';
import type { EventFilter } from '@/types/event';

type EventListMenuProps = {
  filter: EventFilter;
  /** The number of events that match `filter`, or undefined while it loads. */
  eventCount: number | undefined;
  isTabRoot?: boolean;
};

export function EventListMenu({ filter, eventCount, isTabRoot }: EventListMenuProps): ReactElement {
  const shareEvents = useShareEventsCsv(filter);
  const summaryItem: MenuItem = {
    label: 'Yearly summary',
    description: 'Rent, spending and occupancy',
    icon: 'calendar-check',
    onPress: () =>
      router.navigate({ pathname: '/records/summary', params: { buildingId: filter.buildingId } }),
  };
  const shareItem: MenuItem = {
    label: 'Share as CSV',
    description: `The ${eventCount === undefined ? 'records' : formatCount(eventCount, 'record')} in this list`,
    icon: 'export-variant',
    onPress: shareEvents,
  };
  const items = isTabRoot
    ? [summaryItem, buildEventImportMenuItem(filter.buildingId), shareItem]
    : [shareItem];
  return <MenuButton title="Records" items={items} />;
}
