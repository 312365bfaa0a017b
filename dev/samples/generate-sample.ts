import { compareStrings } from '@/lib/utils/collections';
import { addMonthsToDate } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { NotebookData } from '@/types/notebook';

import { applyExtremeValues } from './extreme-values';
import { addBuilding } from './generate-building';
import { addRoutineEvents } from './generate-events';
import { createSampleContext } from './sample-context';

export const SAMPLE_NAMES = ['demo', 'typical', 'large', 'extreme'] as const;
export type SampleName = (typeof SAMPLE_NAMES)[number];

type SampleSize = { unitCountByBuilding: number[]; yearCount: number; eventCount: number };

const SAMPLE_SIZES: Record<SampleName, SampleSize> = {
  demo: { unitCountByBuilding: [8, 12, 24], yearCount: 10, eventCount: 1200 },
  typical: { unitCountByBuilding: [8, 12, 24, 6, 10], yearCount: 20, eventCount: 5000 },
  large: {
    unitCountByBuilding: [500, 60, ...Array<number>(48).fill(30)],
    yearCount: 30,
    eventCount: 100_000,
  },
  extreme: { unitCountByBuilding: [8, 4, 4, 4], yearCount: 30, eventCount: 1000 },
};

/** Returns an invented notebook whose history ends at `today`. Equal arguments give equal results. */
export function generateSample(name: SampleName, today: IsoDate, seed: number): NotebookData {
  const { unitCountByBuilding, yearCount, eventCount } = SAMPLE_SIZES[name];
  const context = createSampleContext(seed, today);
  const firstDate = addMonthsToDate(today, -12 * yearCount);
  unitCountByBuilding.forEach((unitCount, index) => addBuilding(context, index, unitCount, firstDate));
  addRoutineEvents(context, eventCount, firstDate);
  context.data.events.sort((first, second) => compareStrings(first.date, second.date));
  return name === 'extreme' ? applyExtremeValues(context.data, today) : context.data;
}
