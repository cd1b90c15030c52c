import type { TableKind } from '@retail/core/formats/spreadsheets';
import { useCommand } from '../../hooks/useCommand';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** Returns the function that lets the user pick a file, and opens its import. */
export function useImportFilePicker(kind: TableKind, navigationMethod: 'push' | 'replace'): () => void {
  const navigation = useAppNavigation();
  const { filePicker } = usePlatform();
  const { runCommand } = useCommand(() => filePicker.pickDocument('any'), {
    onSuccess: (file) => file && navigation[navigationMethod]('SpreadsheetImport', { kind, file }),
  });
  return () => runCommand(undefined);
}
