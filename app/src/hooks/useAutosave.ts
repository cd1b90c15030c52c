import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import type { CommandFunction } from './useCommand';
import { useSession } from './useSession';

const AUTOSAVE_DELAY_MS = 300;

/** Call `flushAutosave` before a command that removes the draft, so that no later autosave brings it back. */
export function useAutosave<Draft>(
  saveDraft: CommandFunction<Draft, void>,
  draft: NoInfer<Draft>,
): { flushAutosave: () => void; hasAutosaveFailed: boolean } {
  const session = useSession();
  const [hasAutosaveFailed, setHasAutosaveFailed] = useState(false);
  const scheduleAutosave = useMemo(
    () =>
      debounce((latestDraft: Draft) => {
        saveDraft(session, latestDraft).then(
          () => setHasAutosaveFailed(false),
          () => setHasAutosaveFailed(true),
        );
      }, AUTOSAVE_DELAY_MS),
    [saveDraft, session],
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
