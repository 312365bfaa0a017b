import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileService } from '@/lib/services/device/file-service';

// expo-file-system runs on the in-memory file system that it supplies to jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => deviceFileService.deleteCachedFiles());

async function shareText(...textChunks: string[]) {
  await deviceFileService.shareFile({ name: 'backup.json', mimeType: 'application/json', textChunks });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

/** Creates the cached copy that the native picker returns. */
function mockPickedFile(text: string) {
  const file = new File(Paths.cache, 'DocumentPicker', 'generated-name.json');
  file.create({ intermediates: true });
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'backup.json', uri: file.uri, lastModified: 0 }],
  });
  return file;
}

describe('shareFile', () => {
  test('writes the chunks in order as UTF-8', async () => {
    const file = await shareText('\ufeff', 'a', '𠮷');

    expect(Buffer.from(await file.bytes()).toString('hex')).toBe('efbbbf61f0a0aeb7');
  });

  test('replaces an earlier file of the same name', async () => {
    await shareText('first export');

    expect(await (await shareText('second')).text()).toBe('second');
  });

  test('passes the file type to the share sheet of each platform', async () => {
    await shareText('{}');

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/cache\/exports\/backup\.json$/), {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'backup.json',
    });
  });
});

describe('pickFile', () => {
  test('returns the original name, the size and the bytes', async () => {
    mockPickedFile('{}');

    const file = await deviceFileService.pickFile();

    expect(file).toMatchObject({ name: 'backup.json', byteCount: 2 });
    expect([...(await file.readBytes())]).toEqual([0x7b, 0x7d]);
  });

  test('returns null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileService.pickFile()).toBeNull();
  });
});

describe('deleteCachedFiles', () => {
  test('deletes shared and picked files', async () => {
    const files = [await shareText('{}'), mockPickedFile('{}')];

    await deviceFileService.deleteCachedFiles();

    expect(files.map(({ exists }) => exists)).toEqual([false, false]);
  });

  test('succeeds when nothing is cached', async () => {
    await expect(deviceFileService.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
