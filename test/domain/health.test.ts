import { summarizeBuildingHealth } from '@/lib/domain/building-health';
import { evaluateEquipmentHealth } from '@/lib/domain/health';

import { buildEquipment } from '../builders';

function evaluateItem(fields, today = '2027-01-08', dueSoonDays = 60) {
  return evaluateEquipmentHealth(
    { ...buildEquipment(), lastReplacedDate: null, ...fields },
    { today, dueSoonDays },
  );
}

describe('missing inputs', () => {
  test('an item without dates is unknown', () => {
    expect(evaluateItem({ inspectionCycleMonths: 12, expectedLifeYears: 10 })).toMatchObject({
      status: 'unknown',
      reasons: ['no dates recorded'],
    });
  });

  test('an item with a date but no cycle or life is ok, with a hint', () => {
    expect(evaluateItem({ installedDate: '2010-01-01' })).toMatchObject({
      status: 'ok',
      reasons: ['add an inspection cycle or expected life to track it'],
    });
  });

  test('an item with a life but no installedDate is ok, with a hint', () => {
    expect(evaluateItem({ lastInspectedDate: '2010-01-01', expectedLifeYears: 5 })).toMatchObject({
      status: 'ok',
      reasons: ['add the installed date to track its age'],
    });
  });
});

describe('inspection rule', () => {
  test.each([
    ['2025-10-08', 'overdue', 'inspection 3 months overdue'],
    ['2025-12-20', 'overdue', 'inspection 19 days overdue'],
    ['2026-01-07', 'overdue', 'inspection 1 day overdue'],
    ['2026-01-08', 'due_soon', 'inspection due today'],
    ['2026-03-09', 'due_soon', 'inspection due in 2 months'],
    ['2026-03-10', 'ok', 'next inspection 10 Mar 2027'],
  ])('a 12-month cycle from %s is %s', (lastInspectedDate, status, reason) => {
    expect(evaluateItem({ lastInspectedDate, inspectionCycleMonths: 12 })).toMatchObject({
      status,
      reasons: [reason],
    });
  });

  test('a dueSoonDays of 0 excludes tomorrow', () => {
    expect(
      evaluateItem({ lastInspectedDate: '2026-01-09', inspectionCycleMonths: 12 }, '2027-01-08', 0).status,
    ).toBe('ok');
  });

  test('the cycle starts at installedDate if there is no inspection', () => {
    expect(evaluateItem({ installedDate: '2026-05-01', inspectionCycleMonths: 6 }).nextDueDate).toBe(
      '2026-11-01',
    );
  });

  test('the due date is clamped to the end of a shorter month', () => {
    expect(evaluateItem({ lastInspectedDate: '2026-08-31', inspectionCycleMonths: 6 }).nextDueDate).toBe(
      '2027-02-28',
    );
  });

  test('overdue months are counted with clamped month ends', () => {
    expect(
      evaluateItem({ lastInspectedDate: '2025-07-31', inspectionCycleMonths: 12 }, '2026-09-30').reasons,
    ).toEqual(['inspection 2 months overdue']);
  });
});

describe('age rule', () => {
  test.each([
    ['2010-01-01', 10, '2027-01-08', 'overdue'],
    ['2017-01-08', 10, '2027-01-08', 'overdue'],
    ['2017-01-08', 10, '2027-01-07', 'due_soon'],
    ['2020-09-08', 7, '2027-01-08', 'due_soon'],
    ['2020-09-08', 7, '2027-01-07', 'ok'],
  ])(
    'installed %s with a life of %i years, on %s, is %s',
    (installedDate, expectedLifeYears, today, status) => {
      expect(evaluateItem({ installedDate, expectedLifeYears }, today).status).toBe(status);
    },
  );

  test('a future installedDate gives an age of 0', () => {
    expect(evaluateItem({ installedDate: '2027-06-01', expectedLifeYears: 10 }).lifeUsedPct).toBe(0);
  });
});

describe('both rules', () => {
  const OLD_ITEM = { installedDate: '2012-01-01', expectedLifeYears: 10, inspectionCycleMonths: 12 };

  test('an overdue age outranks an inspection that is due soon', () => {
    expect(evaluateItem({ ...OLD_ITEM, lastInspectedDate: '2026-01-20' })).toMatchObject({
      status: 'overdue',
      isAgeCause: true,
      reasons: ['15 of 10 years used', 'inspection due in 12 days'],
    });
  });

  test('an overdue inspection outranks an age that is due soon', () => {
    expect(
      evaluateItem({ ...OLD_ITEM, expectedLifeYears: 16, lastInspectedDate: '2025-11-08' }),
    ).toMatchObject({
      status: 'overdue',
      isAgeCause: false,
      reasons: ['inspection 2 months overdue', '15 of 16 years used'],
    });
  });

  test('a replacement restarts the age and the cycle', () => {
    expect(
      evaluateItem({ ...OLD_ITEM, lastInspectedDate: '2020-01-01', lastReplacedDate: '2027-01-08' }),
    ).toMatchObject({ status: 'ok', nextDueDate: '2028-01-08' });
  });

  test('a replacement before installedDate has no effect', () => {
    expect(
      evaluateItem({ installedDate: '2026-01-08', expectedLifeYears: 10, lastReplacedDate: '2012-01-01' })
        .lifeUsedPct,
    ).toBe(10);
  });
});

test.each([
  [[], null, null],
  [['ok', 'ok'], 'ok', 100],
  [['ok', 'ok', 'unknown'], 'unknown', 66.67],
  [['unknown', 'due_soon'], 'due_soon', 0],
  [['ok', 'due_soon', 'overdue', 'ok'], 'overdue', 50],
])('summarizeBuildingHealth of %j has status %p and score %p', (statuses, status, scorePct) => {
  expect(summarizeBuildingHealth(statuses.map((itemStatus) => ({ status: itemStatus })))).toMatchObject({
    status,
    scorePct,
  });
});
