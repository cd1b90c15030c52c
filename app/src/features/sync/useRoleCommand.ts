import { enableHosting } from '@retail/core/services/sync';
import { useCommand, type CommandFunction } from '../../hooks/useCommand';
import { useDialogs, type ConfirmationOptions } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useSyncControls } from './useSync';

/** Returns the function that runs a command which changes the sync role, after `confirmation` if there is one. */
export function useRoleCommand(command: CommandFunction<void, void>, confirmation?: ConfirmationOptions): () => void {
  const { runner } = useSyncControls();
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand<void, void>((session) => runner.changeRole(() => command(session)));
  return () => {
    if (confirmation) void requestConfirmation(confirmation).then((isConfirmed) => isConfirmed && runCommand());
    else runCommand();
  };
}

export function useEnableHosting(confirmation?: ConfirmationOptions): () => void {
  const { localNetwork } = usePlatform();
  return useRoleCommand(async (session) => {
    await enableHosting(session);
    // Requests the local network permission here, in response to a tap. `SyncHost.start` only checks it.
    await localNetwork.checkPermission({ mayPrompt: true });
  }, confirmation);
}
