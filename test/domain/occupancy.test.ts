import * as fc from 'fast-check';

import { calculateOccupancy, calculateOccupancySeries } from '@/lib/domain/occupancy';
import { getRentOnDate } from '@/lib/domain/rent';
import { addDaysToDate } from '@/lib/utils/dates';

import { buildRentChange, buildTenancy } from '../builders';

const sampleTenancy = (overrides, dates) =>
  calculateOccupancySeries({ unitCount: 1, tenancies: [buildTenancy(overrides)], rentChanges: [] }, dates);

test.each([
  ['2026-03-31', 60_000],
  ['2026-04-01', 62_000],
  ['2026-10-01', 64_000],
])('getRentOnDate on %s returns %i', (date, expected) => {
  const rentChanges = [
    buildRentChange({ effectiveDate: '2026-10-01', oldRent: 62_000, newRent: 64_000 }),
    buildRentChange({ effectiveDate: '2026-04-01', oldRent: 60_000, newRent: 62_000 }),
    buildRentChange({ tenancyId: 'tenancy-2', effectiveDate: '2026-01-01', newRent: 99_000 }),
  ];

  expect(getRentOnDate(buildTenancy({ rent: 64_000 }), rentChanges, date)).toBe(expected);
});

test('endDate is inclusive', () => {
  const points = sampleTenancy({ endDate: '2026-11-30' }, ['2026-11-30', '2026-12-31']);

  expect(points.map(({ occupancyRatePct }) => occupancyRatePct)).toEqual([100, 0]);
});

test('the rent roll is that of the sample date, without proration', () => {
  expect(sampleTenancy({ startDate: '2026-11-30', commonFee: 3000 }, ['2026-11-30'])[0].rentRoll).toBe(
    63_000,
  );
});

test.each([
  [0, 0, null],
  [0, 8, 0],
  [7, 8, 87.5],
  [23, 160, 14.38],
])('%i tenancies in %i units give an occupancy of %p', (tenancyCount, unitCount, expected) => {
  const tenancies = Array(tenancyCount).fill(buildTenancy());

  expect(calculateOccupancy({ unitCount, tenancies, rentChanges: [] }, '2027-01-08').occupancyRatePct).toBe(
    expected,
  );
});

describe('with generated histories', () => {
  const DAY_COUNT = 20;
  const toDate = (dayIndex) => addDaysToDate('2026-02-20', dayIndex);
  // One entry per day: null if vacant, otherwise the rent and whether a new tenancy starts.
  const unitDays = fc.array(
    fc.option(fc.record({ rent: fc.constantFrom(0, 500, 700), isMoveIn: fc.boolean() })),
    { minLength: DAY_COUNT, maxLength: DAY_COUNT },
  );

  function convertToRows(units) {
    const tenancies = [];
    const rentChanges = [];
    for (const days of units) {
      days.forEach((day, dayIndex) => {
        if (day === null) return;
        if (day.isMoveIn || !days[dayIndex - 1]) {
          tenancies.push(
            buildTenancy({
              id: `tenancy-${tenancies.length}`,
              startDate: toDate(dayIndex),
              rent: day.rent,
              commonFee: 30,
            }),
          );
        }
        const tenancy = tenancies.at(-1);
        if (tenancy.rent !== day.rent) {
          rentChanges.unshift(
            buildRentChange({
              tenancyId: tenancy.id,
              effectiveDate: toDate(dayIndex),
              oldRent: tenancy.rent,
              newRent: day.rent,
            }),
          );
        }
        Object.assign(tenancy, {
          rent: day.rent,
          endDate: dayIndex === DAY_COUNT - 1 ? null : toDate(dayIndex),
        });
      });
    }
    return { unitCount: units.length, tenancies, rentChanges };
  }

  test('calculateOccupancySeries equals the per-date definition', () => {
    const property = fc.property(
      fc.tuple(unitDays, unitDays, unitDays, unitDays),
      fc.array(fc.nat(DAY_COUNT - 1)),
      (units, dayIndexes) => {
        const expected = dayIndexes.map((dayIndex) => {
          const occupiedDays = units.map((days) => days[dayIndex]).filter(Boolean);
          const rentRoll = occupiedDays.reduce((total, { rent }) => total + rent + 30, 0);
          return { date: toDate(dayIndex), occupancyRatePct: occupiedDays.length * 25, rentRoll };
        });

        expect(calculateOccupancySeries(convertToRows(units), dayIndexes.map(toDate))).toMatchObject(
          expected,
        );
      },
    );

    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
