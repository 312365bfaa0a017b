// Executed by time-zones.test.ts in a child process, because a Jest test cannot change the time zone.
import { buildTimelineItems } from '@/components/events/timeline-items';
import { addDaysToDate, countDaysBetween, listMonthEnds, toIsoDate, toLocalDate } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import { parseDate } from '@/lib/utils/parse-date';

import { buildEvent } from '../builders';

// The conversions of one edit: stored date to picker value, picker value to text, text to stored date.
const editDate = (date) => parseDate(toIsoDate(toLocalDate(date)));
const [monthItem] = buildTimelineItems([buildEvent({ date: '2026-04-01' })]);

console.log(
  JSON.stringify({
    dateAfterThreeEdits: editDate(editDate(editDate('2026-04-01'))),
    monthHeading: formatDate(monthItem.firstDay, 'longMonthYear'),
    today: toIsoDate(new Date('2027-01-08T02:00:00+09:00')),
    dayCountAcrossDstStart: countDaysBetween('2026-03-07', '2026-03-09'),
    dateAfterDstEnd: addDaysToDate('2026-11-01', 1),
    monthEnds: listMonthEnds('2028-01-31', '2028-03-01'),
  }),
);
