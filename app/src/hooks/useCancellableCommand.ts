import type { ProgressListener } from '@retail/core/database';
import { useCancellableTask, type CancellableTask } from './useCancellableTask';
import { useCommand, type CommandFunction } from './useCommand';

/** Like `useCommand`, for a long command that reports its progress. Cancelling it or unmounting writes nothing. */
export function useCancellableCommand<Input extends { onProgress?: ProgressListener }, Result>(
  command: CommandFunction<Input, Result>,
  onSuccess: (result: Result) => void,
): { runCommand: (input: Input) => void; task: CancellableTask } {
  const task = useCancellableTask();
  const { runCommand } = useCommand<Input, void>((session, input, approvals) =>
    task.runTask(async (onProgress) => onSuccess(await command(session, { ...input, onProgress }, approvals))),
  );
  return { runCommand, task };
}
