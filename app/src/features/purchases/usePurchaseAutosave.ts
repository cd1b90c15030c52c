import type { PurchaseDraft } from '@retail/core/domain/purchases';
import { autosavePurchase } from '@retail/core/services/purchases';
import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../hooks/useSession';

const AUTOSAVE_DELAY_MS = 300;

/** Call `flushAutosave` before a command that removes the draft, so that no later autosave brings it back. */
export function usePurchaseAutosave(draft: PurchaseDraft): { flushAutosave: () => void; hasAutosaveFailed: boolean } {
  const session = useSession();
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const scheduleAutosave = useMemo(
    () =>
      debounce((latestDraft: PurchaseDraft) => {
        autosavePurchase(session, latestDraft).then(
          () => setHasAutosaveFailed(false),
          () => setHasAutosaveFailed(true),
        );
      }, AUTOSAVE_DELAY_MS),
    [session],
  );

  useEffect(() => scheduleAutosave(draft), [scheduleAutosave, draft]);

  useEffect(() => {
    // Timers stop in the background, where the system can end the process.
    const subscription = AppState.addEventListener('change', scheduleAutosave.flush);
    return () => {
      subscription.remove();
      scheduleAutosave.flush();
    };
  }, [scheduleAutosave]);

  return { flushAutosave: scheduleAutosave.flush, hasAutosaveFailed };
}
