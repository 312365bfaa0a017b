import { groupByKey } from '@/lib/utils/collections';
import { getMonthStart } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { EventListItem } from '@/types/event';

export type TimelineItem =
  | { kind: 'month'; key: string; firstDay: IsoDate }
  | { kind: 'event'; key: string; event: EventListItem; isFirst: boolean; isLast: boolean };

/** Flattens sorted `events` into list items, with a heading before each month. */
export function buildTimelineItems(events: readonly EventListItem[]): TimelineItem[] {
  const eventsByMonth = groupByKey(events, ({ date }) => getMonthStart(date));
  return [...eventsByMonth].flatMap(([firstDay, monthEvents]): TimelineItem[] => [
    { kind: 'month', key: `month:${firstDay}`, firstDay },
    ...monthEvents.map((event, index): TimelineItem => ({
      kind: 'event',
      key: event.id,
      event,
      isFirst: index === 0,
      isLast: index === monthEvents.length - 1,
    })),
  ]);
}
