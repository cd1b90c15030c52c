import { enableHosting } from '@retail/core/services/sync';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs, type ConfirmationOptions } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useSyncControls } from './useSync';

/** Returns the function that makes this phone the host, after `confirmation` if there is one. */
export function useEnableHosting(confirmation?: ConfirmationOptions): () => void {
  const { runner } = useSyncControls();
  const { localNetwork } = usePlatform();
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand<void, void>(async (session) => {
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    await runner.changeRole(async () => {
      await enableHosting(session);
      // Requests the local network permission here, in response to a tap. `SyncHost.start` only checks it.
      await localNetwork.checkPermission({ mayPrompt: true });
    });
  });
  return () => runCommand();
}
