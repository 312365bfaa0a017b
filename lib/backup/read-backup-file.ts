import { Buffer } from 'buffer';

import { getDecoder } from 'iconv-lite';

import type { PickedFile } from '@/lib/services/app-services';
import { scaleProgress } from '@/lib/utils/progress';
import type { Backup, ProgressListener } from '@/types/notebook';

import { BackupError } from './backup-error';
import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_MEGABYTES, REPLACEMENT_CHARACTER } from './backup-format';
import { runInBatches } from './batches';
import { parseBackup } from './parse-backup';

const BATCH_BYTE_COUNT = 512 * 1024;

/** Reads and validates `file`. A file over the size limit is rejected without being read. */
export async function readBackupFile(file: PickedFile, onProgress?: ProgressListener): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      `byteCount ${file.byteCount} exceeds limit ${MAX_BACKUP_BYTE_COUNT}`,
      `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, so it can't be a Munafuda export. Choose another file.`,
    );
  }
  const text = await decodeUtf8(await file.readBytes(), scaleProgress(onProgress, 0, 0.3));
  return parseBackup(text, scaleProgress(onProgress, 0.3, 1));
}

// Outside Node, iconv-lite allocates an array element per character of its input. One decode() call on
// a large file would need several times the file's size in heap, so the decoder is fed in batches.
async function decodeUtf8(bytes: Uint8Array, onProgress: ProgressListener): Promise<string> {
  const decoder = getDecoder('utf8');
  const textChunks: string[] = [];
  await runInBatches(bytes.length, BATCH_BYTE_COUNT, (start, end) => {
    textChunks.push(decoder.write(Buffer.from(bytes.subarray(start, end))));
    onProgress(end / bytes.length);
  });
  const text = [...textChunks, decoder.end()].join('');
  if (!text.includes(REPLACEMENT_CHARACTER)) return text;
  throw new BackupError(
    'bytes are not valid UTF-8',
    'This file is not UTF-8 text. Choose a file made with “Export all data” or, if you edited one, save it as UTF-8.',
  );
}
