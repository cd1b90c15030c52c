export const OPERATION_NAMES = ['post', 'sync', 'import', 'restore', 'migrate', 'rebuild', 'closeYear'] as const;
export type OperationName = (typeof OPERATION_NAMES)[number];

export interface CrashRun {
  operationName: OperationName;
  /** A copy of the template. */
  directory: string;
  /** Counts the operation's writes from 1. Null kills the process after the operation. */
  killPoint: number | null;
  /** If false, the process continues until the signal arrives, which can be inside SQLite or a system call. */
  pausesAtKillPoint: boolean;
}

/** What a process reported before it was killed. */
export interface CrashOutcome extends CrashRun {
  acknowledgedIds: string[];
  isFinished: boolean;
}

export type ChildTask =
  | { type: 'createTemplate'; directory: string }
  | { type: 'verify'; outcome: CrashOutcome }
  | { type: 'run'; run: CrashRun };

/** One JSON line on the child's standard output. */
export type ChildMessage =
  | { type: 'verified'; failure: string | null }
  | { type: 'acknowledged'; ids: string[] }
  | { type: 'killPoint' }
  | { type: 'finished'; writeCount: number };
