import { ApprovalRequiredError, ConfirmationRequiredError } from '@retail/core/domain';
import type { Approval, Session } from '@retail/core/services/shared';
import { useRef, useState } from 'react';
import { useDialogs } from './useDialogs';
import { useSession } from './useSession';

export type CommandFunction<Input, Result> = (
  session: Session,
  input: Input,
  approvals?: readonly Approval[],
) => Promise<Result>;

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
  const session = useSession();
  const { requestApproval, showError } = useDialogs();
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before React renders `isPending`.
  const isRunning = useRef(false);

  async function attemptCommand(input: Input, approvals: Approval[]): Promise<void> {
    try {
      const result = await command(session, input, approvals);
      options.onSuccess?.(result);
    } catch (error) {
      if (!(error instanceof ApprovalRequiredError || error instanceof ConfirmationRequiredError)) throw error;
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
