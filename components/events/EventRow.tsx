import { memo, type ReactElement } from 'react';

import { FigureValue } from '@/components/ui/FigureValue';
import { HighlightedText, SearchExcerpt } from '@/components/ui/HighlightedText';
import { ListRow } from '@/components/ui/ListRow';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { EVENT_STATUS_METADATA, EVENT_TYPE_METADATA } from '@/lib/constants/event-metadata';
import { splitSearchTerms } from '@/lib/domain/search-text';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import type { Tone } from '@/lib/theme/colors';
import { formatDate } from '@/lib/utils/format-date';
import { joinDetails } from '@/lib/utils/format-text';
import type { IsoDate } from '@/types/common';
import type { EventListItem } from '@/types/event';

import { openEvent } from './event-routes';

type EventRowProps = {
  event: EventListItem;
  searchQuery?: string;
  /** Omits the year, for a row under a month heading. */
  isYearHidden?: boolean;
  isBuildingHidden?: boolean;
};

export const EventRow = memo(function EventRow({
  event,
  searchQuery = '',
  isYearHidden,
  isBuildingHidden,
}: EventRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const badge = getStatusBadge(event, useToday());
  const { label: typeLabel, icon, tone } = EVENT_TYPE_METADATA[event.type];
  const searchTerms = splitSearchTerms(searchQuery);
  const costText = event.cost !== null && formatMoney(event.cost);
  const tenantName = event.linkedId !== null && event.counterpart;
  const subjectText = isBuildingHidden
    ? joinDetails(event.unitLabel, tenantName)
    : joinDetails(event.buildingName, event.unitLabel);

  return (
    <ListRow
      accessibilityLabel={joinDetails(
        event.title,
        event.linkedId === null && typeLabel,
        formatDate(event.date),
        subjectText,
        costText,
        badge?.label,
      )}
      onPress={() => openEvent(event)}
      icon={icon}
      tone={tone}
      title={<HighlightedText text={event.title} searchTerms={searchTerms} />}
      subtitle={joinDetails(formatDate(event.date, isYearHidden ? 'dayMonth' : 'full'), subjectText)}
      trailing={
        (costText || badge) && (
          <>
            {costText && <FigureValue variant="label" value={costText} />}
            {badge && <StatusBadge {...badge} />}
          </>
        )
      }
    >
      <SearchExcerpt text={event.counterpart ?? ''} searchTerms={searchTerms} />
      <SearchExcerpt text={event.notes ?? ''} searchTerms={searchTerms} />
    </ListRow>
  );
});

function getStatusBadge(
  { status, date, isReplacement }: EventListItem,
  today: IsoDate,
): { label: string; tone: Tone } | null {
  if (status === 'open') return EVENT_STATUS_METADATA.open;
  if (isReplacement) return { label: 'Replaced', tone: 'success' };
  return date > today ? { label: 'Scheduled', tone: 'info' } : null;
}
