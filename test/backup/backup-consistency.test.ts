import { MINIMAL_NOTEBOOK, parseMinimalBackup } from './backup-builders';
import { buildBuilding, buildEvent, buildRentChange, buildTenancy, buildUnit } from '../builders';
import { SECOND_BUILDING } from '../notebooks';

const MOVE_IN = buildEvent({ type: 'move_in', title: 'Move-in', linkedId: 'tenancy-1' });

function getUserMessage(overrides: object) {
  return parseMinimalBackup(overrides).catch((error) => error.userMessage);
}

describe('ids', () => {
  test.each(Object.entries(MINIMAL_NOTEBOOK))('rejects a duplicate id in %s', async (table, [row]) => {
    expect(await getUserMessage({ [table]: [row, row] })).toContain(
      '(entry 2) has the same id as an earlier entry',
    );
  });

  test('rejects a rent change with the id of a tenancy', async () => {
    await expect(parseMinimalBackup({ rentChanges: [buildRentChange({ id: 'tenancy-1' })] })).rejects.toThrow(
      'rentChanges[0] has duplicate id "tenancy-1"',
    );
  });
});

describe('references', () => {
  test.each([
    ['units', 'buildingId', 'Unit “101” (entry 1) refers to building'],
    ['tenancies', 'unitId', 'Tenancy “tenancy-1” (entry 1) refers to unit'],
    ['rentChanges', 'tenancyId', 'Rent change “rent-change-1” (entry 1) refers to tenancy'],
    ['equipment', 'buildingId', 'Equipment item “Water pump” (entry 1) refers to building'],
    ['equipment', 'unitId', 'Equipment item “Water pump” (entry 1) refers to unit'],
    ['events', 'buildingId', 'Record “Pump pressure switch” (entry 1) refers to building'],
    ['events', 'unitId', 'Record “Pump pressure switch” (entry 1) refers to unit'],
    ['events', 'equipmentId', 'Record “Pump pressure switch” (entry 1) refers to equipment item'],
    ['scenarios', 'buildingId', 'Scenario “Base case” (entry 1) refers to building'],
  ])('rejects %s.%s of a missing row', async (table, field, expected) => {
    const row = { ...MINIMAL_NOTEBOOK[table][0], [field]: 'x9' };

    expect(await getUserMessage({ [table]: [row] })).toBe(`${expected} “x9”, which is not in the file.`);
  });

  test.each([
    ['equipment', { unitId: 'unit-1' }],
    ['events', { unitId: 'unit-1' }],
    ['events', { equipmentId: 'equipment-1' }],
    ['events', { type: 'move_in', linkedId: 'tenancy-1' }],
  ])('rejects %s with %j of another building', async (table, reference) => {
    const row = { ...MINIMAL_NOTEBOOK[table][0], ...reference, buildingId: 'building-2' };

    expect(await getUserMessage({ buildings: [buildBuilding(), SECOND_BUILDING], [table]: [row] })).toContain(
      'which belongs to another building.',
    );
  });
});

describe('units', () => {
  test('rejects 501 units in a building', async () => {
    const units = Array.from({ length: 501 }, (_value, index) =>
      buildUnit({ id: `unit-${index}`, label: `${index}` }),
    );

    expect(await getUserMessage({ units })).toMatch(/^Building “Maple Court”.* up to 500 units.* 501\.$/);
  });

  test('rejects labels that are equal after normalization', async () => {
    const units = [buildUnit(), buildUnit({ id: 'u2', label: '１０１' })];

    expect(await getUserMessage({ units })).toMatch(/^Building “Maple Court”.* already has a unit 101\./);
  });
});

describe('tenancies', () => {
  test('rejects two open tenancies of a unit', async () => {
    const tenancies = [buildTenancy(), buildTenancy({ id: 't2', startDate: '2026-01-01' })];

    expect(await getUserMessage({ tenancies })).toBe(
      'Tenancy “t2” (entry 2) overlaps the tenancy from 1 Apr 2025 onward in unit 101.',
    );
  });

  test('rejects an overlap of one day between rows that are not adjacent', async () => {
    const tenancies = [
      buildTenancy(),
      buildTenancy({ id: 't2', startDate: '2010-04-01', endDate: '2012-03-31' }),
      buildTenancy({ id: 't3', startDate: '2020-04-01', endDate: '2025-04-01' }),
    ];

    await expect(parseMinimalBackup({ tenancies })).rejects.toThrow(
      'tenancies[0] overlaps tenancy "t3" of unit "unit-1"',
    );
  });

  test('rejects a rent change outside its tenancy', async () => {
    expect(
      await getUserMessage({ rentChanges: [buildRentChange({ id: 'r1', effectiveDate: '2025-03-31' })] }),
    ).toBe('Rent change “r1” (entry 1) is dated 31 Mar 2025, outside its tenancy from 1 Apr 2025 onward.');
  });

  test('rejects two rent changes of a tenancy on one day', async () => {
    expect(await getUserMessage({ rentChanges: [buildRentChange(), buildRentChange({ id: 'r2' })] })).toBe(
      "Rent change “r2” (entry 2) is its tenancy's second change on 1 Apr 2026. Keep only one.",
    );
  });
});

describe('linked events', () => {
  test.each([
    [{ linkedId: 'x9' }, 'refers to tenancy “x9”, which is not in the file.'],
    [{ type: 'rent_change' }, 'refers to rent change “tenancy-1”, which is not in the file.'],
    [{ type: 'repair' }, 'has a “linkedId”, which only a move-in, move-out or rent change can have.'],
    [{ type: 'move_out' }, 'is the move-out of a tenancy that has no move-out date.'],
    [{ unitId: 'u2' }, 'is linked to a tenancy of another unit.'],
  ])('rejects a move-in changed to %j', async (changes, expected) => {
    const units = [buildUnit(), buildUnit({ id: 'u2', label: '102' })];

    expect(await getUserMessage({ units, events: [{ ...MOVE_IN, ...changes }] })).toBe(
      `Record “Move-in” (entry 1) ${expected}`,
    );
  });

  test('rejects two move-in events of one tenancy', async () => {
    expect(await getUserMessage({ events: [MOVE_IN, { ...MOVE_IN, id: 'e2' }] })).toBe(
      'Record “Move-in” (entry 2) repeats an earlier record of the same move or rent change.',
    );
  });
});
