import type { Database, Db, Transaction } from '../../database';
import type { CorrectionMark, ErrorCode, ErrorParameters, PostedDocument, RefusalFigure, User } from '../../domain';
import type { CorePlatform } from '../../platform';

/** A business's open database on this device. */
export interface Shop {
  platform: CorePlatform;
  database: Database;
  deviceId: string;
}

/** A shop and the user who unlocked it. */
export interface Session extends Shop {
  userId: string;
}

/** A user's confirmation or approval of the refusal that has this `code` and these `parameters`. */
export interface Approval {
  code: ErrorCode;
  parameters: ErrorParameters;
  /** What `user` was shown. */
  figures?: RefusalFigure[];
  user: User;
  /** Only for an `AnswerRequiredError`. It defaults to the error's `usualAnswer`. */
  answer?: boolean;
  /** Only for a `CountQuestionError`: the questions whose goods the count did not see. Defaults to the usual answers. */
  uncountedKeys?: readonly string[];
}

/** The void or correction that a command is part of. */
export interface Correction {
  original: PostedDocument;
  /** The ID of the document that replaces `original`. Null in a plain void. */
  replacementId: string | null;
  /** Every document that is written with this context gets it. */
  mark: CorrectionMark;
  /** The register that the cash of `original` belongs to, which can be another device's. */
  cashRegisterId: string;
}

export interface ServiceContext {
  platform: CorePlatform;
  db: Db;
  deviceId: string;
  user: User;
  correction?: Correction;
}

/** What a write needs when no user is signed in. */
export interface WriteContext extends Omit<ServiceContext, 'user'> {
  transaction: Transaction;
}

export interface CommandContext extends ServiceContext, WriteContext {
  approvals: readonly Approval[];
  /** The manager approvals that the command has relied on and that are not yet in the audit log. */
  unauditedApprovals: Set<Approval>;
}

export type UserWriteContext = ServiceContext & WriteContext;
