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
  /** A cancellation reopens the year. */
  closing: CommandRunner<FiscalYear>;
  /** For a year that is already closed. */
  archiving: CommandRunner<FiscalYear>;
}

export function useYearClosing(onFinish: () => void): YearClosing {
  const task = useCancellableTask();
  const closing = useCommand(
    async (session, year: FiscalYear) => {
      let isClosed = false;
      await task.runTask(async (onProgress) => {
        await closeFiscalYear(session, year.to, onProgress);
        isClosed = true;
      });
      if (!isClosed) await reopenFiscalYear(session, year.to);
    },
    { onSuccess: onFinish },
  );
  const archiving = useCommand(
    (session, year: FiscalYear) => task.runTask((onProgress) => writeYearArchive(session, year, onProgress)),
    { onSuccess: onFinish },
  );
  return { task, closing, archiving };
}
