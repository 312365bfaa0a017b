import { randomUUID } from 'node:crypto';

import { upsertNotebookData } from '@/lib/repositories/entity-writes';
import { openRepository } from '@/lib/repositories/repository';
import type { NotebookData } from '@/types/notebook';

import { openInMemorySqlDriver } from './in-memory-sql-driver';

/**
 * Returns the production repository on in-memory SQLite, seeded with `data` without validation.
 * The clock reads 2027-01-08 10:00 local time until a test assigns `clock.currentTime`.
 */
export async function createInMemoryRepository(data: Partial<NotebookData> = {}) {
  const driver = await openInMemorySqlDriver();
  const clock = { currentTime: new Date(2027, 0, 8, 10) };
  const repository = await openRepository(driver, {
    createId: randomUUID,
    getCurrentTime: () => clock.currentTime,
  });
  await upsertNotebookData(driver, data);
  return { repository, driver, clock };
}
