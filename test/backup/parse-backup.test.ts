import { parseBackup } from '@/lib/backup/parse-backup';

import { buildBackup, buildEvents, MINIMAL_NOTEBOOK, parseMinimalBackup } from './backup-builders';
import {
  buildBuilding,
  buildEquipment,
  buildEvent,
  buildRentChange,
  buildTenancy,
  buildUnit,
} from '../builders';

const MINIMAL_BACKUP = buildBackup(MINIMAL_NOTEBOOK);

describe('formatting', () => {
  test.each([
    ['a byte-order mark', `\ufeff${JSON.stringify(MINIMAL_BACKUP)}`],
    ['tabs and CRLF', JSON.stringify(MINIMAL_BACKUP, null, '\t').replaceAll('\n', '\r\n')],
    ['absent optional fields', JSON.stringify(MINIMAL_BACKUP, (_key, value) => value ?? undefined)],
    ['keys in another order', JSON.stringify(Object.fromEntries(Object.entries(MINIMAL_BACKUP).reverse()))],
    [
      'unknown keys',
      JSON.stringify({ ...MINIMAL_BACKUP, comment: 'x', units: [{ ...buildUnit(), floor: 1 }] }),
    ],
  ])('accepts %s', async (_description, text) => {
    expect(await parseBackup(text)).toEqual(MINIMAL_BACKUP);
  });
});

describe.each([undefined, null])('a field that is %s', (value) => {
  test.each([
    ['buildings', 'ownershipStatus', 'owned'],
    ['events', 'isReplacement', false],
    ['scenarios', 'annualRentDeclinePct', 0],
  ])('%s.%s defaults to %s', async (table, field, expected) => {
    const backup = await parseMinimalBackup({ [table]: [{ ...MINIMAL_NOTEBOOK[table][0], [field]: value }] });

    expect(backup[table][0][field]).toBe(expected);
  });

  test('settings.theme defaults to system', async () => {
    const { settings } = await parseMinimalBackup({
      settings: { currency: 'USD', dueSoonDays: 0, theme: value },
    });

    expect(settings).toEqual({ currency: 'USD', dueSoonDays: 0, theme: 'system' });
  });

  test('equipment.manualInspectedDate defaults to lastInspectedDate', async () => {
    const { equipment } = await parseMinimalBackup({
      equipment: [buildEquipment({ lastInspectedDate: '2025-11-08', manualInspectedDate: value })],
    });

    expect(equipment).toMatchObject([{ lastInspectedDate: '2025-11-08', manualInspectedDate: '2025-11-08' }]);
  });
});

describe('limits', () => {
  test('accepts a done inspection far in the future', async () => {
    const { events } = await parseMinimalBackup({
      events: [buildEvent({ type: 'inspection', date: '2999-01-01' })],
    });

    expect(events[0].date).toBe('2999-01-01');
  });

  test('accepts a tenancy that starts the day after another ends', async () => {
    const earlier = buildTenancy({ id: 't2', startDate: '2020-04-01', endDate: '2025-03-31' });

    const { tenancies } = await parseMinimalBackup({ tenancies: [buildTenancy(), earlier] });

    expect(tenancies.map(({ id }) => id)).toEqual(['tenancy-1', 't2']);
  });

  test('accepts 500 units in a building', async () => {
    const units = Array.from({ length: 500 }, (_value, index) =>
      buildUnit({ id: `unit-${index}`, label: `${index}` }),
    );

    expect((await parseMinimalBackup({ units })).units).toHaveLength(500);
  });

  test('accepts the same unit label in two buildings', async () => {
    const { units } = await parseMinimalBackup({
      buildings: [buildBuilding(), buildBuilding({ id: 'b2' })],
      units: [buildUnit(), buildUnit({ id: 'u2', buildingId: 'b2' })],
    });

    expect(units.map(({ label }) => label)).toEqual(['101', '101']);
  });
});

describe('derived fields', () => {
  test('sets Tenancy.rent to the latest change', async () => {
    const { tenancies } = await parseMinimalBackup({ tenancies: [buildTenancy({ rent: 1 })] });

    expect(tenancies[0].rent).toBe(62_000);
  });

  test('sets each oldRent to the newRent of the preceding change', async () => {
    const laterChange = buildRentChange({
      id: 'r2',
      effectiveDate: '2026-10-01',
      oldRent: 1,
      newRent: 64_000,
    });

    const { rentChanges } = await parseMinimalBackup({ rentChanges: [laterChange, buildRentChange()] });

    expect(rentChanges.map(({ oldRent }) => oldRent)).toEqual([62_000, 60_000]);
  });

  test.each([
    { manualInspectedDate: '2025-11-08', status: 'done', expected: '2026-06-01' },
    { manualInspectedDate: '2026-12-01', status: 'done', expected: '2026-12-01' },
    { manualInspectedDate: '2025-11-08', status: 'open', expected: '2025-11-08' },
  ] as const)(
    'sets lastInspectedDate to $expected for manual date $manualInspectedDate and an inspection $status on 2026-06-01',
    async ({ manualInspectedDate, status, expected }) => {
      const { equipment } = await parseMinimalBackup({
        equipment: [buildEquipment({ manualInspectedDate, lastInspectedDate: '2020-01-01' })],
        events: [buildEvent({ type: 'inspection', equipmentId: 'equipment-1', date: '2026-06-01', status })],
      });

      expect(equipment[0].lastInspectedDate).toBe(expected);
    },
  );

  test('keeps a null manualInspectedDate when an inspection accounts for lastInspectedDate', async () => {
    const { equipment } = await parseMinimalBackup({
      equipment: [buildEquipment({ lastInspectedDate: '2026-06-01' })],
      events: [buildEvent({ type: 'inspection', equipmentId: 'equipment-1', date: '2026-06-01' })],
    });

    expect(equipment[0].manualInspectedDate).toBeNull();
  });

  test.each([
    ['move_in', 'tenancy-1', '2025-04-01'],
    ['rent_change', 'rent-change-1', '2026-04-01'],
    ['move_out', 'tenancy-1', '2026-11-30'],
  ] as const)(
    'takes the unit and date of a linked %s event from its source',
    async (type, linkedId, date) => {
      const { events } = await parseMinimalBackup({
        tenancies: [buildTenancy({ endDate: '2026-11-30' })],
        events: [buildEvent({ type, linkedId, unitId: null, date: '2000-01-01' })],
      });

      expect(events).toMatchObject([{ unitId: 'unit-1', date }]);
    },
  );
});

test('yields to the event loop while it validates a large table', async () => {
  const timerCallback = jest.fn();
  setTimeout(timerCallback, 0);

  await parseMinimalBackup({ events: buildEvents(2001) });

  expect(timerCallback).toHaveBeenCalledTimes(1);
});
