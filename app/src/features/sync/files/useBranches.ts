import { listBranchStatuses, type BranchStatus } from '@retail/core/services/sync';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCommand } from '../../../hooks/useCommand';
import { usePlatform } from '../../../hooks/usePlatform';
import { useServiceQuery } from '../../../hooks/useServiceQuery';

export function useBranchStatuses(): UseQueryResult<BranchStatus[]> {
  return useServiceQuery(listBranchStatuses, undefined);
}

/** Returns the function that opens the system's file picker. */
export function useFilePicker(onPick: (path: string) => void): () => void {
  const { filePicker } = usePlatform();
  const { runCommand } = useCommand(() => filePicker.pickDocument('any'), {
    onSuccess: (file) => file && onPick(file.path),
  });
  return () => runCommand(undefined);
}
