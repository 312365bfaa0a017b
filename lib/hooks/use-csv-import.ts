import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { loadCsvPreview } from '@/lib/csv/load-csv-preview';
import type { PickedFile } from '@/lib/services/app-services';
import { useServices } from '@/lib/services/services-context';
import { showErrorToast } from '@/lib/utils/toasts';
import type { CsvImportOptions, CsvImportRequest, CsvImportTarget, CsvPreview } from '@/types/csv-import';

import { type Mutation, useRepository, useRepositoryMutation } from './use-repository';
import { useToday } from './use-today';

/** `id` differs for each pick, because a corrected file has the same name and can have the same size. */
export type FileSelection = { id: string; file: PickedFile };

/** Holds the picked file. Cancelling the picker keeps the previous one. */
export function useFileSelection(): { selection: FileSelection | null; pickFile: () => Promise<void> } {
  const { files, createId } = useServices();
  const [selection, setSelection] = useState<FileSelection | null>(null);
  async function pickFile(): Promise<void> {
    try {
      const file = await files.pickFile();
      if (file) setSelection({ id: createId(), file });
    } catch {
      showErrorToast("Couldn't open the file; try again");
    }
  }
  return { selection, pickFile };
}

export function useCsvPreview(
  { id, file }: FileSelection,
  target: CsvImportTarget,
  options: CsvImportOptions,
): UseQueryResult<CsvPreview> {
  const { planCsvImport } = useRepository();
  const today = useToday();
  return useQuery({
    queryKey: ['csvPreview', id, target, options, today],
    queryFn: () => loadCsvPreview(file, target, { ...options, today }, planCsvImport),
    placeholderData: keepPreviousData,
    // The import's own invalidation would otherwise parse the file again while the screen closes.
    staleTime: 'static',
    // A preview holds every row of the file, so it is neither retained nor compared with the previous one.
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Resolves to the number of rows added. */
export function useImportCsvRows(): Mutation<CsvImportRequest, number> {
  return useRepositoryMutation((repository, request) => repository.importCsvRows(request));
}
