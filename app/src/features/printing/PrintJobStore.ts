import { BusinessRuleError } from '@retail/core/domain';
import type { PrintContext } from '@retail/core/services/printing';
import { createStore } from 'zustand';

/** Resolves to the path of the file. */
export type PdfCreator = (context: PrintContext) => Promise<string>;

export interface PrintJob {
  /** Equal for jobs that print the same thing. */
  key: string;
  /** Names the job in a failure message. */
  name: string;
  run: (context: PrintContext, attempt: { isRetry: boolean }) => Promise<void>;
  createPdf?: PdfCreator;
}

export interface PrintFailure {
  job: PrintJob;
  error: unknown;
}

export interface PrintJobState {
  pendingKeys: readonly string[];
  /** Oldest first. */
  failures: readonly PrintFailure[];
}

/** Holds jobs outside the screens, so that a job and its failure outlive the screen that started it. */
export class PrintJobStore {
  readonly state = createStore<PrintJobState>(() => ({ pendingKeys: [], failures: [] }));

  /** Resolves to whether the job was sent. A job whose key is already pending is ignored. */
  async runJob(job: PrintJob, context: PrintContext): Promise<boolean> {
    const { pendingKeys, failures } = this.state.getState();
    if (pendingKeys.includes(job.key)) return false;
    const isRetry = failures.some((failure) => failure.job.key === job.key);
    this.dismissFailure(job.key);
    this.state.setState({ pendingKeys: [...pendingKeys, job.key] });
    try {
      await job.run(context, { isRetry });
      return true;
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) console.error(error);
      this.state.setState((state) => ({ failures: [...state.failures, { job, error }] }));
      return false;
    } finally {
      this.state.setState((state) => ({ pendingKeys: state.pendingKeys.filter((key) => key !== job.key) }));
    }
  }

  dismissFailure(key: string): void {
    this.state.setState((state) => ({ failures: state.failures.filter(({ job }) => job.key !== key) }));
  }
}
