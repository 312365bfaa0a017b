import { addDaysToDate, countDaysBetween } from '@/lib/utils/dates';
import type { IsoDate } from '@/types/common';
import type { NotebookData } from '@/types/notebook';

/** The output under construction, and a seeded source of random values. */
export type SampleContext = {
  data: NotebookData;
  today: IsoDate;
  createId(): string;
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  pickDate(startDate: IsoDate, endDate: IsoDate): IsoDate;
};

// The parameters of the Park-Miller generator.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export function createSampleContext(seed: number, today: IsoDate): SampleContext {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function pickInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state % (max - min + 1));
  }

  return {
    data: {
      buildings: [],
      units: [],
      tenancies: [],
      rentChanges: [],
      equipment: [],
      events: [],
      scenarios: [],
    },
    today,
    pickInteger,
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x{1,4}/g, ({ length }) =>
        pickInteger(0, 16 ** length - 1)
          .toString(16)
          .padStart(length, '0'),
      ),
    pickDate: (startDate, endDate) =>
      addDaysToDate(startDate, pickInteger(0, countDaysBetween(startDate, endDate))),
    pickItem: (items) => getCyclicItem(items, pickInteger(0, items.length - 1)),
  };
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}
