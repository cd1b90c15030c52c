import type { ServerCommand } from '@retail/core/services/licensing';
import type { CommandFunction } from '../../hooks/useCommand';
import { usePlatform } from '../../hooks/usePlatform';

/** Binds a command to the app's server, for `useCommand` and `useCommandForm`. */
export function useServerCommand<Input, Result>(command: ServerCommand<Input, Result>): CommandFunction<Input, Result> {
  const server = usePlatform();
  return (session, input) => command(session, input, { server });
}
