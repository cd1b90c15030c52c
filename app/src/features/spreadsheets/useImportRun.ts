import { usePreventRemove } from '@react-navigation/native';
import { runImport, type ImportPreview, type ImportResult } from '@retail/core/services/spreadsheets';
import { useEffect, useRef, useState } from 'react';
import { useCommand } from '../../hooks/useCommand';
import { useLock } from '../../hooks/useSession';

interface ImportRunner {
  result: ImportResult | null;
  isRunning: boolean;
  processedCount: number;
  startImport: (plan: ImportPreview['plan']) => void;
  stopImport: () => void;
}

/** Runs an import. Unmounting stops it after the current batch. */
export function useImportRun(): ImportRunner {
  const { reportActivity } = useLock();
  const [result, setResult] = useState<ImportResult | null>(null);
  const [processedCount, setProcessedCount] = useState(0);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  function showProgress(count: number): void {
    setProcessedCount(count);
    reportActivity();
  }

  const { runCommand, isPending } = useCommand(
    (session, plan: ImportPreview['plan'], approvals) => {
      abortController.current = new AbortController();
      setProcessedCount(0);
      return runImport(session, { plan, signal: abortController.current.signal, onProgress: showProgress }, approvals);
    },
    { onSuccess: setResult },
  );
  const stopImport = (): void => abortController.current?.abort();
  // Going back stops the import and stays on the screen, which then shows how many rows were saved.
  usePreventRemove(isPending, stopImport);
  return { result, isRunning: isPending, processedCount, startImport: runCommand, stopImport };
}
