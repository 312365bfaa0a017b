import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '../app-services';

const EXPORT_DIRECTORY_NAME = 'exports';
// The cache subdirectory into which expo-document-picker copies a picked file.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const deviceFileService: FileService = {
  async shareFile({ name, mimeType, textChunks }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    writeTextChunks(file, textChunks);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: name });
  },

  async pickFile() {
    // File providers report inconsistent MIME types, so the caller validates the content instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async deleteCachedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};

// File.write with `append` is unsuitable: on iOS a full disk raises an uncaught native exception.
function writeTextChunks(file: File, textChunks: readonly string[]): void {
  file.create({ intermediates: true, overwrite: true });
  const fileHandle = file.open();
  try {
    for (const textChunk of textChunks) fileHandle.writeBytes(new TextEncoder().encode(textChunk));
  } finally {
    fileHandle.close();
  }
}
