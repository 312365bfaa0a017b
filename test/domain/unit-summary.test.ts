import { findNextVacantUnit, summarizeUnit } from '@/lib/domain/unit-summary';

import { buildTenancy, buildUnit } from '../builders';

test('nextTenancy is the earliest of several future tenancies', () => {
  const tenancies = [
    buildTenancy({ startDate: '2027-09-01' }),
    buildTenancy({ startDate: '2027-03-01', endDate: '2027-08-31' }),
  ];

  expect(summarizeUnit(buildUnit(), tenancies, [], '2027-01-08').nextTenancy.startDate).toBe('2027-03-01');
});

test.each([
  [['vacant', 'vacant', 'vacant'], '2'],
  [['vacant', 'vacant', 'reserved'], '0'],
  [['occupied', 'vacant', 'leaving'], undefined],
])('findNextVacantUnit after the second of %j returns unit %p', (statuses, expectedId) => {
  const units = statuses.map((status, index) => ({ id: String(index), status }));

  expect(findNextVacantUnit(units, '1')?.id).toBe(expectedId);
});
