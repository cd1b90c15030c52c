import { OverridableError } from '@retail/core/domain';
import type { Approval, Session } from '@retail/core/services/framework';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';
import { useSession } from './useSession';

export type CommandFunction<Input, Result> = (
  session: Session,
  input: Input,
  approvals?: readonly Approval[],
  openedInput?: Input,
) => Promise<Result>;

/** A `CommandFunction` throws it when the user has gone back from one of its steps. Nothing is shown. */
export class CommandCancelledError extends Error {
  override name = 'CommandCancelledError';
}

export interface CommandOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the default, which shows the error in a dialog. */
  onError?: (error: unknown) => void;
}

export interface CommandRunner<Input> {
  /** Ignored while a previous call is pending. */
  runCommand: (input: Input) => void;
  isPending: boolean;
}

/** Runs a command service. When it needs a confirmation or a manager's approval, asks for it and runs it again. */
export function useCommand<Input, Result>(
  command: CommandFunction<Input, Result>,
  options: CommandOptions<Result> = {},
): CommandRunner<Input> {
  const { t } = useTranslation();
  const session = useSession();
  const { requestApproval, showError, showNotice } = useDialogs();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before React renders `isPending`.
  const isRunning = useRef(false);

  /** Catches errors of `onSuccess`. The command has committed, and a reported failure would make the user repeat it. */
  function completeCommand(result: Result): void {
    try {
      options.onSuccess?.(result);
    } catch (error) {
      console.error(error);
      showNotice({ title: t('followUpFailed.title'), message: t('followUpFailed.message') });
    }
  }

  async function attemptCommand(input: Input, approvals: Approval[]): Promise<void> {
    try {
      completeCommand(await command(session, input, approvals));
    } catch (error) {
      if (error instanceof CommandCancelledError) return;
      if (!(error instanceof OverridableError)) throw error;
      const approval = await requestApproval(error);
      if (approval) await attemptCommand(input, [...approvals, approval]);
    }
  }

  function runCommand(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    attemptCommand(input, [])
      .catch(options.onError ?? showError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { runCommand, isPending };
}
