import { updatePrinterSettings, type PrinterSettingsChange } from '@retail/core/services/printing';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSession } from '../../../hooks/useSession';

/** Saves each change at once. `useCommand` would drop a change made while the previous one is being saved. */
export function useSettingsUpdate(): (change: PrinterSettingsChange) => void {
  const session = useSession();
  const { showError } = useDialogs();
  return (change) => void updatePrinterSettings(session, change).catch(showError);
}
