import { parseBackup } from '@/lib/backup/parse-backup';
import { serializeBackup } from '@/lib/backup/serialize-backup';
import type { Repository } from '@/lib/repositories/repository';
import type { NotebookData } from '@/types/notebook';

import {
  buildBuilding,
  buildEquipment,
  buildEvent,
  buildRentChange,
  buildScenario,
  buildTenancy,
  buildUnit,
} from '../builders';

export const DEFAULT_PREFERENCES = { currency: 'JPY', dueSoonDays: 60, theme: 'system' } as const;

export const EMPTY_NOTEBOOK: NotebookData = {
  buildings: [],
  units: [],
  tenancies: [],
  rentChanges: [],
  equipment: [],
  events: [],
  scenarios: [],
};

/** A consistent notebook with one row in each table. */
export const MINIMAL_NOTEBOOK: NotebookData = {
  buildings: [buildBuilding()],
  units: [buildUnit()],
  tenancies: [buildTenancy({ rent: 62_000 })],
  rentChanges: [buildRentChange()],
  equipment: [buildEquipment()],
  events: [buildEvent()],
  scenarios: [buildScenario()],
};

/** Returns the backup of an empty notebook, with `overrides` as its top-level keys. */
export function buildBackup(overrides: object = {}) {
  return {
    format: 'munafuda-backup',
    schemaVersion: 1,
    exportedAt: new Date(2026, 11, 20, 10).toISOString(),
    settings: DEFAULT_PREFERENCES,
    ...EMPTY_NOTEBOOK,
    ...overrides,
  };
}

/** Parses the backup of `MINIMAL_NOTEBOOK`, with `overrides` as its top-level keys. */
export function parseMinimalBackup(overrides: object = {}) {
  return parseBackup(JSON.stringify(buildBackup({ ...MINIMAL_NOTEBOOK, ...overrides })));
}

export function buildPickedFile(content: string | Buffer) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'munafuda-2026-12-20.json', byteCount: bytes.length, readBytes: jest.fn(async () => bytes) };
}

export function buildEvents(eventCount: number, overrides = {}) {
  return Array.from({ length: eventCount }, (_value, index) =>
    buildEvent({ id: `event-${index}`, ...overrides }),
  );
}

export async function exportBackupText(repository: Repository): Promise<string> {
  const { textChunks } = await serializeBackup(await repository.getSnapshot(), new Date(2027, 0, 8, 10));
  return textChunks.join('');
}
