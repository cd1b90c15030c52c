import {
  closeFiscalYear,
  reopenFiscalYear,
  writeYearArchive,
  type FiscalYear,
} from '@retail/core/services/fiscalYears';
import { useCancellableTask, type CancellableTask } from '../../hooks/useCancellableTask';
import { useCommand, type CommandRunner } from '../../hooks/useCommand';

interface YearClosing {
  /** The progress of either command. */
  task: CancellableTask;
  /** Closes the year and writes its archive. Cancelling `task` reopens the year. */
  closeCommand: CommandRunner<FiscalYear>;
  /** Writes the archive of a year that is already closed. */
  archiveCommand: CommandRunner<FiscalYear>;
}

export function useYearClosing(onFinish: () => void): YearClosing {
  const task = useCancellableTask();
  const closeCommand = useCommand(
    async (session, year: FiscalYear) => {
      // `runTask` also resolves after a cancellation, which skips the assignment.
      let isClosed = false;
      await task.runTask(async (onProgress) => {
        await closeFiscalYear(session, year.to, onProgress);
        isClosed = true;
      });
      if (!isClosed) await reopenFiscalYear(session, year.to);
    },
    { onSuccess: onFinish },
  );
  const archiveCommand = useCommand(
    (session, year: FiscalYear) => task.runTask((onProgress) => writeYearArchive(session, year, onProgress)),
    { onSuccess: onFinish },
  );
  return { task, closeCommand, archiveCommand };
}
