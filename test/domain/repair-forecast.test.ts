import { forecastRepairs, listMissingForecastFields } from '@/lib/domain/repair-forecast';

import { buildEquipment } from '../builders';

function buildItem(overrides = {}) {
  return {
    ...buildEquipment({ installedDate: '2012-03-01', expectedLifeYears: 7, replacementCost: 90_000 }),
    lastReplacedDate: null,
    ...overrides,
  };
}

const createForecast = (items, yearCount = 10) => forecastRepairs(items, { today: '2027-01-08', yearCount });
const listReplacementYears = ({ years }) =>
  years.filter(({ replacementItems }) => replacementItems.length > 0).map(({ year }) => year);

test('an item past its life is replaced this year and after each further life', () => {
  expect(listReplacementYears(createForecast([buildItem()]))).toEqual([2027, 2034]);
});

test('an item within its life is first replaced in the year its life ends', () => {
  expect(listReplacementYears(createForecast([buildItem({ installedDate: '2022-12-31' })], 30))).toEqual([
    2029, 2036, 2043, 2050,
  ]);
});

test('a replacement restarts the schedule', () => {
  expect(listReplacementYears(createForecast([buildItem({ lastReplacedDate: '2027-01-08' })]))).toEqual([
    2034,
  ]);
});

test('a year totals the costs of its items', () => {
  expect(createForecast([buildItem(), buildItem({ replacementCost: 10_000 })]).years[0].totalCost).toBe(
    100_000,
  );
});

test('monthlyReserve is the total divided by the months of the period', () => {
  expect(createForecast([buildItem()]).monthlyReserve).toBe(1500);
});

test('a replacementCost of 0 does not exclude an item', () => {
  expect(createForecast([buildItem({ replacementCost: 0 })]).excludedItems).toEqual([]);
});

test.each(['installedDate', 'expectedLifeYears', 'replacementCost'])(
  'an item without %s is excluded',
  (field) => {
    const { excludedItems } = createForecast([buildItem({ [field]: null })]);

    expect(excludedItems.map(listMissingForecastFields)).toEqual([[field]]);
  },
);
