import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readBackupFile } from '@/lib/backup/read-backup-file';
import { openRepository } from '@/lib/repositories/repository';

import { buildPickedFile } from './backup-builders';
import frozenBackup from '../fixtures/backup-v1.json';
import { createInMemoryRepository } from '../in-memory-repository';
import { openInMemorySqlDriver, writeDatabaseFile } from '../in-memory-sql-driver';

// Both fixtures were written by version 1 from the same notebook. Never regenerate them.
const { format, schemaVersion, exportedAt, ...expectedSnapshot } = frozenBackup;

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

async function openFrozenDatabase(fileName: string) {
  await writeDatabaseFile(fileName, readFixture('database-v1.sqlite'));
  return openRepository(await openInMemorySqlDriver(fileName), {
    createId: jest.fn(),
    getCurrentTime: jest.fn(),
  });
}

test('a version 1 backup imports with every field', async () => {
  const { repository } = await createInMemoryRepository();

  await repository.replaceAllData(await readBackupFile(buildPickedFile(readFixture('backup-v1.json'))));

  expect(await repository.getSnapshot()).toEqual(expectedSnapshot);
});

test('a version 1 database opens with every field', async () => {
  const repository = await openFrozenDatabase('/rows.db');

  expect(await repository.getSnapshot()).toEqual(expectedSnapshot);
});

test('a version 1 database keeps its export timestamps', async () => {
  const repository = await openFrozenDatabase('/settings.db');

  expect(await repository.getSettings()).toMatchObject({
    lastExportedAt: '2026-11-01T01:00:00.000Z',
    firstUnexportedChangeAt: '2026-12-01T01:00:00.000Z',
  });
});
