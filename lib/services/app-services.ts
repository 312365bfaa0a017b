import type { ComponentType } from 'react';

import type { SqlDriver } from '@/lib/database/sql-driver';
import type { IsoDate } from '@/types/common';
import type { ThemeMode } from '@/types/settings';

export type OutputFile = {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** Written in order as UTF-8, so that a large file is never held as one string. */
  textChunks: readonly string[];
};

export type PickedFile = {
  name: string;
  /** Available before `readBytes`, so that an oversized file is rejected without being read. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
};

export type FileService = {
  /** Opens the share sheet. Resolves identically whether the user shares or cancels. */
  shareFile(file: OutputFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the cached copies that `shareFile` and `pickFile` created. */
  deleteCachedFiles(): Promise<void>;
};

/** The picker is displayed while it is mounted, and calls one of its two callbacks to finish. */
export type DatePickerProps = {
  title: string;
  initialDate: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  onSelect(date: IsoDate): void;
  onDismiss(): void;
};

/** The host-specific dependencies that an entry point passes to `AppRoot`. */
export type AppServices = {
  openSqlDriver(): Promise<SqlDriver>;
  files: FileService;
  DatePicker: ComponentType<DatePickerProps>;
  triggerHapticFeedback(): void;
  /** Themes the host's own pickers, keyboard and share sheet. Absent if the host cannot theme them. */
  setNativeThemeMode?(themeMode: ThemeMode): void;
  getCurrentTime(): Date;
  createId(): string;
};
