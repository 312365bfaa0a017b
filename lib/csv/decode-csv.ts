import iconv from 'iconv-lite';

import type { CsvEncoding, CsvFileError } from '@/types/csv';

const MAX_MEGABYTE_COUNT = 10;

const WORKBOOK_SIGNATURES = [
  // ZIP: .xlsx, .ods and .numbers.
  [0x50, 0x4b, 0x03, 0x04],
  // Compound File Binary: .xls and password-protected .xlsx.
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function findFileSizeError(byteCount: number): CsvFileError | null {
  if (byteCount <= MAX_MEGABYTE_COUNT * 1024 * 1024) return null;
  return {
    code: 'fileTooLarge',
    message: `This file is larger than ${MAX_MEGABYTE_COUNT} MB. Split it into smaller files and import them one by one.`,
  };
}

/** Decodes `bytes` as `encoding`. The encoding is never detected, because a wrong guess corrupts text. */
export function decodeCsv(
  bytes: Uint8Array,
  encoding: CsvEncoding = 'utf-8',
): { text: string } | CsvFileError {
  const sizeError = findFileSizeError(bytes.length);
  if (sizeError) return sizeError;
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    return {
      code: 'workbook',
      message:
        'This is a workbook (.xlsx or .xls), not a CSV file. In Excel, choose File, Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export or download it as CSV.',
    };
  }
  const text = iconv.decode(bytes, encoding);
  if (text.includes('\ufffd') || text.includes('\u0000')) {
    return {
      code: 'encoding',
      message: `Some characters can't be read in ${encoding === 'utf-8' ? 'the usual encoding, UTF-8' : 'that encoding either'}. Choose how the file was saved.`,
    };
  }
  return { text };
}
