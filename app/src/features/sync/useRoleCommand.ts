import type { Command } from '@retail/core/services/shared';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs, type ConfirmationOptions } from '../../hooks/useDialogs';
import { useSyncControls } from './useSync';

/** Returns the function that runs a command which changes the sync role, after `confirmation` if there is one. */
export function useRoleCommand(command: Command<void, void>, confirmation?: ConfirmationOptions): () => void {
  const { runner } = useSyncControls();
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand<void, void>((session) => runner.changeRole(() => command(session)));
  return () => {
    if (confirmation) void requestConfirmation(confirmation).then((isConfirmed) => isConfirmed && runCommand());
    else runCommand();
  };
}
