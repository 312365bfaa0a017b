import * as fc from 'fast-check';

import { BackupError } from '@/lib/backup/backup-error';
import { readBackupFile } from '@/lib/backup/read-backup-file';

import { buildPickedFile, exportBackupText } from './backup-builders';
import { listMissingLinkedEvents, listViolatedInvariants } from './notebook-invariants';
import { applyWrite, writeArbitrary } from './write-arbitraries';
import frozenBackup from '../fixtures/backup-v1.json';
import { createInMemoryRepository } from '../in-memory-repository';
import { OCCUPIED_NOTEBOOK } from '../notebooks';

const SEED = 20270108;

describe('after any sequence of writes', () => {
  function assertAfterWrites(assertState) {
    const property = fc.asyncProperty(
      fc.array(writeArbitrary, { minLength: 30, maxLength: 60 }),
      async (writes) => {
        const { repository, driver } = await createInMemoryRepository(OCCUPIED_NOTEBOOK);
        for (const write of writes) await applyWrite(repository, write);
        await assertState({ repository, driver });
        await driver.closeConnection();
      },
    );
    return fc.assert(property, { seed: SEED, numRuns: 40 });
  }

  test('every invariant holds', () =>
    assertAfterWrites(async ({ driver }) => {
      expect(await listViolatedInvariants(driver)).toEqual([]);
      expect(await listMissingLinkedEvents(driver)).toEqual([]);
    }));

  test('export, erase and import restore identical data', () =>
    assertAfterWrites(async ({ repository }) => {
      const expected = await repository.getSnapshot();
      const file = buildPickedFile(await exportBackupText(repository));

      await repository.eraseAllData();
      await repository.replaceAllData(await readBackupFile(file));

      expect(await repository.getSnapshot()).toEqual(expected);
    }));
});

describe('a mutated file is rejected with a BackupError, or imports as a consistent notebook', () => {
  const originalText = JSON.stringify(frozenBackup);
  const nodes: { key: string; value: unknown }[] = [];
  JSON.parse(originalText, (key, value) => {
    nodes.push({ key, value });
    return value;
  });

  /** Returns the file with the node at `targetIndex` replaced. An undefined `replacement` deletes it. */
  function replaceNode(targetIndex: number, replacement: unknown): string {
    let nodeIndex = 0;
    const document = JSON.parse(originalText, (_key, value) =>
      nodeIndex++ === targetIndex ? replacement : value,
    );
    return JSON.stringify(document) ?? '';
  }

  async function assertCleanOutcome(contentArbitrary: fc.Arbitrary<string | Buffer>) {
    const { repository, driver } = await createInMemoryRepository();
    const property = fc.asyncProperty(contentArbitrary, async (content) => {
      await readBackupFile(buildPickedFile(content)).then(
        (backup) => repository.replaceAllData(backup),
        (error) => expect(error).toBeInstanceOf(BackupError),
      );
      expect(await listViolatedInvariants(driver)).toEqual([]);
    });
    await fc.assert(property, { seed: SEED, numRuns: 400 });
  }

  const nodeIndexArbitrary = fc.noBias(fc.nat(nodes.length - 1));

  test('with a node deleted or replaced by arbitrary JSON', () =>
    assertCleanOutcome(
      fc
        .tuple(nodeIndexArbitrary, fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }))
        .map(([nodeIndex, replacement]) => replaceNode(nodeIndex, replacement)),
    ));

  test('with a field copied from another row', () =>
    assertCleanOutcome(
      nodeIndexArbitrary.chain((nodeIndex) =>
        fc
          .constantFrom(...nodes.filter(({ key }) => key === nodes[nodeIndex].key))
          .map(({ value }) => replaceNode(nodeIndex, value)),
      ),
    ));

  test('with one byte overwritten', () =>
    assertCleanOutcome(
      fc
        .tuple(fc.noBias(fc.nat(originalText.length - 1)), fc.nat(255))
        .map(([offset, byte]) => Buffer.from(originalText).fill(byte, offset, offset + 1)),
    ));
});
