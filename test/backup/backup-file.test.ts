import { encode } from 'iconv-lite';

import { generateSample } from '@/dev/samples/generate-sample';
import { readBackupFile } from '@/lib/backup/read-backup-file';
import { serializeBackup } from '@/lib/backup/serialize-backup';

import { buildBackup, buildEvents, buildPickedFile, MINIMAL_NOTEBOOK } from './backup-builders';
import { buildBuilding } from '../builders';

const EXPORT_TIME = new Date(2026, 11, 20, 10);

async function serializeAndRead(backup) {
  const { textChunks } = await serializeBackup(backup, EXPORT_TIME);
  return readBackupFile(buildPickedFile(textChunks.join('')));
}

describe('serializeBackup', () => {
  test('names the file after the local date', async () => {
    const file = await serializeBackup(buildBackup(), new Date(2027, 0, 8, 2));

    expect(file).toMatchObject({ name: 'munafuda-2027-01-08.json', mimeType: 'application/json' });
  });

  test('writes the header, the settings and every table', async () => {
    const { textChunks } = await serializeBackup(
      buildBackup(MINIMAL_NOTEBOOK),
      new Date('2027-01-08T10:00:00Z'),
    );

    expect(JSON.parse(textChunks.join(''))).toEqual({
      format: 'munafuda-backup',
      schemaVersion: 1,
      exportedAt: '2027-01-08T10:00:00.000Z',
      settings: { currency: 'JPY', dueSoonDays: 60, theme: 'system' },
      ...MINIMAL_NOTEBOOK,
    });
  });

  test('rejects a notebook whose UTF-8 size exceeds the import limit', async () => {
    const events = buildEvents(3500, { notes: '鍵'.repeat(10_000) });

    await expect(serializeBackup(buildBackup({ events }), EXPORT_TIME)).rejects.toMatchObject({
      userMessage: expect.stringContaining('larger than the 100 MB that an import can restore'),
    });
  });
});

describe('readBackupFile', () => {
  test('rejects a file over 100 MB without reading it', async () => {
    const file = { ...buildPickedFile(''), byteCount: 104_857_601 };

    await expect(readBackupFile(file)).rejects.toThrow('byteCount 104857601 exceeds limit 104857600');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('reads a file of exactly 100 MB', async () => {
    const file = { ...buildPickedFile(JSON.stringify(buildBackup())), byteCount: 104_857_600 };

    expect((await readBackupFile(file)).schemaVersion).toBe(1);
  });

  test.each(['shift_jis', 'utf-16'])('rejects a file encoded as %s', async (encoding) => {
    const text = JSON.stringify(buildBackup({ buildings: [buildBuilding({ name: '桜ハイツ' })] }));

    await expect(readBackupFile(buildPickedFile(encode(text, encoding)))).rejects.toThrow(
      'bytes are not valid UTF-8',
    );
  });
});

describe('a round trip', () => {
  test.each(['demo', 'typical', 'extreme'] as const)('preserves the %s sample', async (sampleName) => {
    const backup = buildBackup(generateSample(sampleName, '2026-12-20', 1));

    expect(await serializeAndRead(backup)).toEqual(backup);
  });

  test('preserves U+FFFD in stored text', async () => {
    const { buildings } = await serializeAndRead(
      buildBackup({ buildings: [buildBuilding({ name: 'Caf\ufffd' })] }),
    );

    expect(buildings[0].name).toBe('Caf\ufffd');
  });

  test('preserves multi-byte characters across decoder batches', async () => {
    const backup = buildBackup({
      ...MINIMAL_NOTEBOOK,
      events: buildEvents(100, { notes: '𠮷鍵'.repeat(5000) }),
    });

    expect(await serializeAndRead(backup)).toEqual(backup);
  });
});
