import { BusinessRuleError } from '@retail/core/domain';
import type { PrintContext } from '@retail/core/services/printing';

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
  private state: PrintJobState = { pendingKeys: [], failures: [] };
  private readonly listeners = new Set<() => void>();

  readonly getState = (): PrintJobState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves to whether the job was sent. A job whose key is already pending is ignored. */
  async runJob(job: PrintJob, context: PrintContext): Promise<boolean> {
    if (this.state.pendingKeys.includes(job.key)) return false;
    const isRetry = this.state.failures.some((failure) => failure.job.key === job.key);
    this.dismissFailure(job.key);
    this.updateState({ pendingKeys: [...this.state.pendingKeys, job.key] });
    try {
      await job.run(context, { isRetry });
      return true;
    } catch (error) {
      if (!(error instanceof BusinessRuleError)) console.error(error);
      this.updateState({ failures: [...this.state.failures, { job, error }] });
      return false;
    } finally {
      this.updateState({ pendingKeys: this.state.pendingKeys.filter((key) => key !== job.key) });
    }
  }

  dismissFailure(key: string): void {
    this.updateState({ failures: this.state.failures.filter(({ job }) => job.key !== key) });
  }

  private updateState(changes: Partial<PrintJobState>): void {
    this.state = { ...this.state, ...changes };
    for (const listener of this.listeners) listener();
  }
}
