import type { FileService, PickedFile } from '@/lib/services/app-services';

const objectUrls: string[] = [];

/** Substitutes a download for the share sheet and a file input for the document picker. */
export const browserFileService: FileService = {
  async shareFile({ name, mimeType, textChunks }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([...textChunks], { type: mimeType }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => resolve(toPickedFile(input.files?.[0])));
      input.click();
    }),

  async deleteCachedFiles() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};

function toPickedFile(file: File | undefined): PickedFile | null {
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
