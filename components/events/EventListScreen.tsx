import type { ReactElement } from 'react';

import { openEventImport } from '@/components/csv-import/import-routes';
import { ListScreen } from '@/components/screen/ListScreen';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { CardSegment } from '@/components/ui/AppCard';
import { NoMatchesMessage } from '@/components/ui/EmptyMessage';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { useBuildings } from '@/lib/hooks/use-buildings';
import { loadNextPage, useEventPages, useEventTotals } from '@/lib/hooks/use-events';
import { formatDate } from '@/lib/utils/format-date';
import type { EventFilter } from '@/types/event';

import { openNewEventForm } from './event-routes';
import { EventFilterBar } from './EventFilterBar';
import { EventListMenu } from './EventListMenu';
import { EventRow } from './EventRow';
import { NoEventsMessage } from './NoEventsMessage';
import { buildTimelineItems, type TimelineItem } from './timeline-items';
import { useEventFilter } from './use-event-filter';

type EventListScreenProps = {
  /** Criteria that the user cannot change. */
  scope: EventFilter;
  subtitle: string;
  isTabRoot?: boolean;
};

const getItemKey = ({ key }: TimelineItem): string => key;
const getItemType = ({ kind }: TimelineItem): string => kind;

export function EventListScreen({ scope, subtitle, isTabRoot }: EventListScreenProps): ReactElement {
  const { data: buildings = [], isSuccess: areBuildingsLoaded } = useBuildings();
  const hasBuildings = buildings.length > 0 || !areBuildingsLoaded;
  const filterState = useEventFilter(scope, buildings);
  const { filter, hasCriteria, clearCriteria } = filterState;
  // The totals are requested after the first page, so their full scan does not delay it.
  const query = useEventPages(filter);
  const { data: totals } = useEventTotals(filter);
  const events = query.isError ? undefined : query.data?.events;
  const searchQuery = query.data?.searchQuery;
  const items = buildTimelineItems(events ?? []);
  // Placeholder data belongs to the previous criteria, so it does not show that the scope is empty.
  const isFiltered = hasBuildings && (hasCriteria || query.isPlaceholderData);
  const hasControls = items.length > 0 || isFiltered;
  const { buildingId, unitId, equipmentId } = filter;
  const isBuildingHidden = scope.buildingId !== undefined;
  const addEvent = (): void => openNewEventForm({ buildingId, unitId, equipmentId });

  const renderItem = ({ item }: { item: TimelineItem }): ReactElement =>
    item.kind === 'month' ? (
      <GroupHeading title={formatDate(item.firstDay, 'longMonthYear')} />
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <EventRow
          event={item.event}
          searchQuery={searchQuery}
          isYearHidden
          isBuildingHidden={isBuildingHidden}
        />
      </CardSegment>
    );

  function renderEmptyContent(): ReactElement {
    if (!query.isSuccess) return <QueryFallback query={query} subject="your records" />;
    if (isFiltered) return <NoMatchesMessage onClearFilters={clearCriteria} />;
    return (
      <NoEventsMessage
        hasBuildings={hasBuildings}
        onAddEvent={addEvent}
        onImportEvents={() => openEventImport(buildingId)}
      />
    );
  }

  return (
    <ListScreen
      title="Records"
      subtitle={subtitle}
      isTabRoot={isTabRoot}
      actions={
        hasControls && (
          <>
            <EventListMenu filter={filter} eventCount={totals?.eventCount} isTabRoot={isTabRoot} />
            <HeaderButton icon="plus" accessibilityLabel="Add record" isPrimary onPress={addEvent} />
          </>
        )
      }
      header={
        hasControls && (
          <EventFilterBar state={filterState} scope={scope} buildings={buildings} totals={totals} />
        )
      }
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      emptyContent={renderEmptyContent()}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
