import { generateSample, type SampleName } from '@/dev/samples/generate-sample';
import { serializeBackup } from '@/lib/backup/serialize-backup';

/** Returns the text of a backup of the named sample, exported on 2026-12-20. */
export async function createSampleBackup(sampleName: SampleName): Promise<string> {
  const { textChunks } = await serializeBackup(
    {
      ...generateSample(sampleName, '2026-12-20', 2),
      settings: { currency: 'JPY', dueSoonDays: 60, theme: 'system' },
    },
    new Date('2026-12-20T10:00:00+09:00'),
  );
  return textChunks.join('');
}
