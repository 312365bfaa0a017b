import { openRepository } from '@/lib/repositories/repository';

import {
  buildBackup,
  buildEvents,
  DEFAULT_PREFERENCES,
  EMPTY_NOTEBOOK,
  MINIMAL_NOTEBOOK,
} from '../backup/backup-builders';
import { buildBuilding, buildEvent } from '../builders';
import { createInMemoryRepository } from '../in-memory-repository';
import { openInMemorySqlDriver, readDatabaseFile } from '../in-memory-sql-driver';
import { SECOND_BUILDING } from '../notebooks';

const CUSTOM_PREFERENCES = { currency: 'USD', dueSoonDays: 0, theme: 'dark' } as const;
const LARGE_BACKUP = buildBackup({ buildings: [buildBuilding()], events: buildEvents(4999) });

describe('getSnapshot', () => {
  test('returns the rows of several pages in insertion order', async () => {
    const { repository } = await createInMemoryRepository(LARGE_BACKUP);

    expect((await repository.getSnapshot()).events).toEqual(LARGE_BACKUP.events);
  });

  test('excludes a write that starts while it is reading', async () => {
    const { repository } = await createInMemoryRepository(MINIMAL_NOTEBOOK);

    const snapshot = await repository.getSnapshot(() => repository.deleteBuilding('building-1'));

    expect(snapshot).toEqual({ ...MINIMAL_NOTEBOOK, settings: DEFAULT_PREFERENCES });
  });
});

describe('replaceAllData', () => {
  test('replaces every table and the preferences', async () => {
    const { repository } = await createInMemoryRepository(MINIMAL_NOTEBOOK);

    await repository.replaceAllData(
      buildBackup({ buildings: [SECOND_BUILDING], settings: CUSTOM_PREFERENCES }),
    );

    expect(await repository.getSnapshot()).toEqual({
      ...EMPTY_NOTEBOOK,
      settings: CUSTOM_PREFERENCES,
      buildings: [SECOND_BUILDING],
    });
  });

  test('inserts 5,000 rows in 11 statements', async () => {
    const { repository, driver } = await createInMemoryRepository();
    const runStatement = jest.spyOn(driver, 'runStatement');

    await repository.replaceAllData(LARGE_BACKUP);

    expect(runStatement.mock.calls.filter(([sql]) => sql.startsWith('INSERT'))).toHaveLength(11);
  });

  test('reports ascending progress that ends at 1', async () => {
    const { repository } = await createInMemoryRepository();
    const onProgress = jest.fn();

    await repository.replaceAllData(LARGE_BACKUP, onProgress);

    const fractions = onProgress.mock.calls.flat();
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([expect.closeTo(0), 1]);
  });

  test('keeps every index', async () => {
    const { repository, driver } = await createInMemoryRepository();
    const selectSchema = () => driver.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
    const expectedSchema = await selectSchema();

    await repository.replaceAllData(buildBackup(MINIMAL_NOTEBOOK));

    expect(await selectSchema()).toEqual(expectedSchema);
  });

  describe('on a full disk', () => {
    async function failImport() {
      const environment = await createInMemoryRepository(MINIMAL_NOTEBOOK);
      await environment.driver.executeScript('PRAGMA max_page_count = 150');
      await expect(environment.repository.replaceAllData(LARGE_BACKUP)).rejects.toThrow('SQLITE_FULL');
      return environment;
    }

    test('keeps the stored notebook', async () => {
      const { repository } = await failImport();

      expect(await repository.getSnapshot()).toEqual({ ...MINIMAL_NOTEBOOK, settings: DEFAULT_PREFERENCES });
    });

    test('succeeds once there is space', async () => {
      const { repository, driver } = await failImport();
      await driver.executeScript('PRAGMA max_page_count = 100000');

      await repository.replaceAllData(LARGE_BACKUP);

      expect((await repository.countRows()).events).toBe(4999);
    });
  });
});

describe('eraseAllData', () => {
  test('empties every table', async () => {
    const { repository } = await createInMemoryRepository(MINIMAL_NOTEBOOK);

    await repository.eraseAllData();

    expect(Object.values(await repository.countRows())).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('restores every setting except schemaVersion to its default', async () => {
    const { repository, driver } = await createInMemoryRepository();
    await repository.updatePreferences(CUSTOM_PREFERENCES);
    await repository.recordExport();
    await repository.createBuilding(buildBuilding());

    await repository.eraseAllData();

    expect(await driver.selectRows('SELECT * FROM settings')).toEqual([
      {
        id: 1,
        schemaVersion: 1,
        ...DEFAULT_PREFERENCES,
        lastExportedAt: null,
        firstUnexportedChangeAt: null,
      },
    ]);
  });
});

test('compactDatabase removes erased text from the database file', async () => {
  const driver = await openInMemorySqlDriver('/erased.db');
  const repository = await openRepository(driver, { createId: jest.fn(), getCurrentTime: jest.fn() });
  await repository.replaceAllData(LARGE_BACKUP);
  await repository.eraseAllData();
  expect((await readDatabaseFile('/erased.db')).includes('pressure switch')).toBe(true);

  await repository.compactDatabase();

  expect((await readDatabaseFile('/erased.db')).includes('pressure switch')).toBe(false);
});

describe('export timestamps', () => {
  /** Exports on 2027-01-08 and makes a change on 2027-01-09. The clock then reads 2027-01-10. */
  async function createChangedNotebook() {
    const { repository, clock } = await createInMemoryRepository(MINIMAL_NOTEBOOK);
    clock.currentTime = new Date('2027-01-08T00:00:00Z');
    await repository.recordExport();
    clock.currentTime = new Date('2027-01-09T00:00:00Z');
    await repository.createEvent(buildEvent());
    clock.currentTime = new Date('2027-01-10T00:00:00Z');
    return repository;
  }

  test('a second change keeps the time of the first', async () => {
    const repository = await createChangedNotebook();

    await repository.createEvent(buildEvent());

    expect((await repository.getSettings()).firstUnexportedChangeAt).toBe('2027-01-09T00:00:00.000Z');
  });

  test('an export leaves no unexported change', async () => {
    const repository = await createChangedNotebook();

    await repository.recordExport();

    expect(await repository.getSettings()).toMatchObject({
      lastExportedAt: '2027-01-10T00:00:00.000Z',
      firstUnexportedChangeAt: null,
    });
  });

  test('an import leaves no unexported change and is not an export', async () => {
    const repository = await createChangedNotebook();

    await repository.replaceAllData(buildBackup());

    expect(await repository.getSettings()).toMatchObject({
      lastExportedAt: '2027-01-08T00:00:00.000Z',
      firstUnexportedChangeAt: null,
    });
  });
});

test('overlapping preference changes are all stored', async () => {
  const { repository } = await createInMemoryRepository();

  await Promise.all(
    Object.entries(CUSTOM_PREFERENCES).map(([key, value]) => repository.updatePreferences({ [key]: value })),
  );

  expect(await repository.getSettings()).toMatchObject({ currency: 'USD', dueSoonDays: 0, theme: 'dark' });
});
