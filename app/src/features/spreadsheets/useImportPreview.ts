import {
  checkSpreadsheetSize,
  readSheets,
  type PartyReadOptions,
  type Sheet,
  type TableKind,
} from '@retail/core/formats/spreadsheets';
import type { JobControl } from '@retail/core/platform';
import { previewImport, type ImportPreview } from '@retail/core/services/spreadsheets';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { usePreferences } from '../../hooks/usePreferences';
import { useLock, useSession } from '../../hooks/useSession';
import type { PickedFile } from '../../platform/filePicker';

const PROGRESS_STEP = 0.02;

export interface JobQuery<Result> {
  query: UseQueryResult<Result>;
  fraction: number;
}

/** Runs a long job for each `input`. Leaving the screen or changing `input` cancels the running one. */
function useJobQuery<Result>(input: unknown, runJob: (control: JobControl) => Promise<Result>): JobQuery<Result> {
  const { reportActivity } = useLock();
  const [fraction, setFraction] = useState(0);
  const query = useQuery({
    queryKey: [useId(), input],
    queryFn({ signal }) {
      let nextFraction = 0;
      function showProgress(currentFraction: number): void {
        if (currentFraction < nextFraction) return;
        nextFraction = currentFraction + PROGRESS_STEP;
        setFraction(currentFraction);
        reportActivity();
      }
      return runJob({ signal, onProgress: showProgress });
    },
    placeholderData: keepPreviousData,
    // Large results are neither compared with the previous ones nor loaded again after each write of the import.
    staleTime: 'static',
    structuralSharing: false,
    gcTime: 0,
  });
  return { query, fraction };
}

export function useSheets({ path, sizeBytes }: PickedFile): JobQuery<Sheet[]> {
  const { files } = useSession().platform;
  return useJobQuery(path, async (control) => {
    checkSpreadsheetSize(sizeBytes);
    return readSheets(await files.readFile(path), control);
  });
}

export function useImportPreview(
  kind: TableKind,
  sheets: readonly Sheet[],
  options: PartyReadOptions,
): JobQuery<ImportPreview> {
  const session = useSession();
  const { language } = usePreferences();
  return useJobQuery(options, (control) => previewImport(session, { ...control, kind, sheets, options, language }));
}
