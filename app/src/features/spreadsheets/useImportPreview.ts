import {
  checkSpreadsheetSize,
  readSheets,
  type PartyReadOptions,
  type Sheet,
  type TableKind,
} from '@retail/core/formats/spreadsheets';
import { previewImport, type ImportPreview } from '@retail/core/services/spreadsheets';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { useSession } from '../../hooks/useSession';
import type { PickedFile } from '../../platform/filePicker';

// Large results are neither compared with the previous ones nor loaded again after each write of the import.
const LARGE_RESULT_OPTIONS = { staleTime: 'static', structuralSharing: false, gcTime: 0 } as const;

export function useSheets({ path, sizeBytes }: PickedFile): UseQueryResult<Sheet[]> {
  const { files } = useSession().platform;
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: [useId(), path],
    async queryFn() {
      checkSpreadsheetSize(sizeBytes);
      return readSheets(await files.readFile(path));
    },
  });
}

export function useImportPreview(
  kind: TableKind,
  sheets: readonly Sheet[],
  options: PartyReadOptions,
): UseQueryResult<ImportPreview> {
  const session = useSession();
  const { language } = usePreferences();
  return useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: [useId(), options],
    queryFn: () => previewImport(session, { kind, sheets, options, language }),
    placeholderData: keepPreviousData,
  });
}
