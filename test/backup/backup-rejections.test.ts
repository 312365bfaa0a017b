import { parseBackup } from '@/lib/backup/parse-backup';

import { buildBackup, MINIMAL_NOTEBOOK, parseMinimalBackup } from './backup-builders';
import { buildEvent } from '../builders';

describe('the document', () => {
  test.each([
    ['an empty file', ''],
    ['a CSV file', 'Date,Title\n2026-04-01,Pump'],
    ['a truncated file', JSON.stringify(buildBackup()).slice(0, -1)],
  ])('rejects %s as invalid JSON', async (_description, text) => {
    await expect(parseBackup(text)).rejects.toMatchObject({
      message: expect.stringMatching(/^text is not valid JSON/),
      userMessage: expect.stringMatching(/^This file is not valid JSON/),
    });
  });

  test.each(['null', '[]', '42', '{}', '{"format":"other"}'])(
    'rejects %s as another format',
    async (text) => {
      await expect(parseBackup(text)).rejects.toMatchObject({
        message: 'format is not "munafuda-backup"',
        userMessage: 'This file is not a Munafuda export. Choose a file made with “Export all data”.',
      });
    },
  );

  test('rejects a newer schemaVersion before it reads any other field', async () => {
    await expect(parseBackup('{"format":"munafuda-backup","schemaVersion":3}')).rejects.toMatchObject({
      message: 'schemaVersion 3 exceeds supported version 1',
      userMessage: 'This file comes from a newer Munafuda. Update the app, then try again.',
    });
  });

  test.each([0, 1.5, '1'])('rejects schemaVersion %p', async (schemaVersion) => {
    await expect(parseMinimalBackup({ schemaVersion })).rejects.toThrow('header has invalid schemaVersion');
  });

  test.each(Object.keys(MINIMAL_NOTEBOOK))('rejects a missing %s table', async (table) => {
    await expect(parseMinimalBackup({ [table]: undefined })).rejects.toMatchObject({
      message: `table ${table} is missing or is not an array`,
      userMessage: expect.stringContaining(`(“${table}”) is missing.`),
    });
  });

  test('rejects a setting outside its limits', async () => {
    await expect(
      parseMinimalBackup({ settings: { currency: 'JPY', dueSoonDays: 366 } }),
    ).rejects.toMatchObject({
      userMessage:
        "This file can't have 366 as its “settings.dueSoonDays”. Enter a whole number from 0 to 365.",
    });
  });
});

describe('a value', () => {
  test.each([
    ['buildings', 'name', ' '],
    ['buildings', 'name', '𠮷'.repeat(81)],
    ['buildings', 'floors', 201],
    ['buildings', 'soldDate', '2026-04-01'],
    ['buildings', 'createdAt', 'yesterday'],
    ['units', 'id', '../settings'],
    ['units', 'standardRent', 100_000_000_001],
    ['tenancies', 'endDate', '2025-03-31'],
    ['tenancies', 'rent', '60000'],
    ['rentChanges', 'newRent', 0.5],
    ['equipment', 'inspectionCycleMonths', 0],
    ['events', 'date', '1899-12-31'],
    ['events', 'date', '2026-02-30'],
    ['events', 'notes', 'a\u0000b'],
    ['scenarios', 'vacancyRatePct', 100.001],
    ['scenarios', 'termYears', 51],
  ])('rejects an invalid %s.%s (case %#)', async (table, field, value) => {
    const row = { ...MINIMAL_NOTEBOOK[table][0], [field]: value };

    await expect(parseMinimalBackup({ [table]: [row] })).rejects.toThrow(`${table}[0] has invalid ${field}`);
  });

  test.each([
    [{ cost: -1 }, "can't have -1 as its “cost”. Enter an amount from 0 to 100,000,000,000."],
    [{ status: 'closed' }, "can't have “closed” as its “status”. Use one of: done, open."],
    [{ isReplacement: [] }, "can't have […] as its “isReplacement”. That is the wrong kind of value."],
    [
      { counterpart: 'x'.repeat(81) },
      `can't have “${'x'.repeat(29)}…” as its “counterpart”. Use 80 characters or fewer.`,
    ],
    [{ date: undefined }, 'has no value for “date”.'],
  ])('names the row, the field and the value (case %#)', async (changes, expected) => {
    const events = [buildEvent(), { ...buildEvent({ id: 'e2', title: 'Roof leak' }), ...changes }];

    await expect(parseMinimalBackup({ events })).rejects.toMatchObject({
      userMessage: `Record “Roof leak” (entry 2) ${expected}`,
    });
  });

  test('rejects a row that is not an object', async () => {
    await expect(parseMinimalBackup({ units: [null] })).rejects.toMatchObject({
      message: 'units[0] is not an object',
      userMessage: 'Unit (entry 1) is empty or damaged.',
    });
  });
});
