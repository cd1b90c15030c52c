import type { Database, Db, Transaction } from '../../database';
import type { ErrorCode, ErrorParameters, RefusalFigure, User } from '../../domain';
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
}

export interface ServiceContext {
  platform: CorePlatform;
  db: Db;
  deviceId: string;
  user: User;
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
