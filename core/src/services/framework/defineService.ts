import { isPlainObject } from 'es-toolkit';
import type { z } from 'zod';
import { loadMasterData, type Db } from '../../database';
import {
  InputValidationError,
  redactDocumentCosts,
  SHOP_SETTINGS_ID,
  type AccessRule,
  type DocumentOf,
  type DocumentType,
} from '../../domain';
import { requireConfirmation, requirePermission } from './authorization';
import type { Approval, CommandContext, ServiceContext, Session, Shop, WriteContext } from './context';
import { findDocument } from './documents';
import { getMasterRecord } from './masterData';
import { rebaseInput } from './rebaseInput';
import { auditApprovals } from './writeDocument';

export interface DryRun<Input, Result> {
  /** A form also passes `openedInput`, the values with which it opened. */
  (session: Session, input: Input, approvals?: readonly Approval[], openedInput?: Input): Promise<Result>;
  permission: AccessRule;
}

export interface Command<Input, Result> extends DryRun<Input, Result> {
  /** Runs it, with its checks, as a step of another command. */
  runInContext: (context: CommandContext, input: Input) => Promise<Result>;
}

export interface Query<Input, Result> {
  (session: Session, input: Input): Promise<Result>;
  permission: AccessRule;
  /** Runs it, with its permission check, on the connection of `context`. */
  runInContext: (context: ServiceContext, input: Input) => Promise<Result>;
}

type FieldName<Schema extends z.ZodType> = Extract<keyof z.output<Schema>, string>;

interface CommandDefinition<Schema extends z.ZodType, Result> {
  permission: AccessRule;
  inputSchema: Schema;
  /**
   * For a command that edits several fields of a stored record: the input that would save that record unchanged, or
   * null if it is new. `run` then gets the stored value of each field that the user did not change in the form.
   */
  loadCurrentInput?: (context: CommandContext, input: z.output<Schema>) => Promise<z.input<Schema> | null>;
  /** For each field, the others whose meaning depends on it. See `rebaseInput`. */
  dependentFields?: Partial<Record<FieldName<Schema>, readonly FieldName<Schema>[]>>;
  run: (context: CommandContext, input: z.output<Schema>) => Promise<Result>;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new InputValidationError(
    result.error.issues.map(({ path, message }) => ({ field: path.join('.'), code: message })),
  );
}

/** Runs a transaction without the checks of `defineCommand`: for setup, sync, restores and background jobs. */
export function runWrite<Result>(shop: Shop, callback: (context: WriteContext) => Promise<Result>): Promise<Result> {
  const { platform, deviceId } = shop;
  return shop.database.runTransaction((transaction) =>
    callback({ platform, deviceId, transaction, db: transaction.db }),
  );
}

/** Refuses a user without `permission`. It reads the user on every call, so a change applies at once. */
export async function authorizeUser(
  session: Session,
  permission: AccessRule,
  db: Db = session.database.reader,
): Promise<ServiceContext> {
  const user = await getMasterRecord(db, 'user', session.userId);
  requirePermission(user, permission);
  return { platform: session.platform, deviceId: session.deviceId, db, user };
}

function runUserTransaction<Result>(
  session: Session,
  permission: AccessRule,
  approvals: readonly Approval[],
  callback: (context: CommandContext) => Promise<Result>,
): Promise<Result> {
  return session.database.runTransaction(async (transaction) => {
    // Most commands read these three records. Loading them together fills the transaction's cache in one statement.
    await loadMasterData(transaction.db, [session.userId, session.deviceId, SHOP_SETTINGS_ID]);
    const serviceContext = await authorizeUser(session, permission, transaction.db);
    return callback({ ...serviceContext, transaction, approvals, unauditedApprovals: new Set<Approval>() });
  });
}

/** A sync can change a record while its form is open. Saving the form must not undo that unasked. */
async function keepStoredChanges<Schema extends z.ZodType>(
  context: CommandContext,
  { inputSchema, loadCurrentInput, dependentFields }: CommandDefinition<Schema, unknown>,
  edited: z.output<Schema>,
  openedInput: z.input<Schema> | undefined,
): Promise<z.output<Schema>> {
  if (!loadCurrentInput || openedInput === undefined) return edited;
  // The blank form of a new record is invalid, as is null.
  const opened: unknown = inputSchema.safeParse(openedInput).data;
  const current: unknown = inputSchema.safeParse(await loadCurrentInput(context, edited)).data;
  if (!isPlainObject(opened) || !isPlainObject(edited) || !isPlainObject(current)) return edited;
  const { value, overwritesChange } = rebaseInput({ opened, edited, current }, dependentFields);
  if (overwritesChange) requireConfirmation(context, 'changedMeanwhile', {});
  return value as z.output<Schema>;
}

/** A user's write. In one serialized transaction, it checks `permission`, validates the input, and calls `run`. */
export function defineCommand<Schema extends z.ZodType, Result>(
  definition: CommandDefinition<Schema, Result>,
): Command<z.input<Schema>, Result> {
  const { permission, inputSchema, run } = definition;
  async function runInContext(
    context: CommandContext,
    input: z.input<Schema>,
    openedInput?: z.input<Schema>,
  ): Promise<Result> {
    requirePermission(context.user, permission);
    const edited = parseInput(inputSchema, input);
    const result = await run(context, await keepStoredChanges(context, definition, edited, openedInput));
    await auditApprovals(context);
    return result;
  }
  function runCommand(
    session: Session,
    input: z.input<Schema>,
    approvals: readonly Approval[] = [],
    openedInput?: z.input<Schema>,
  ): Promise<Result> {
    return runUserTransaction(session, permission, approvals, (context) => runInContext(context, input, openedInput));
  }
  return Object.assign(runCommand, { permission, runInContext });
}

class RollbackError<Result> extends Error {
  constructor(readonly result: Result) {
    super('The transaction of a dry run is rolled back');
  }
}

/** Like `defineCommand`, but the transaction is always rolled back. `committedDb` does not see its writes. */
export function defineDryRun<Schema extends z.ZodType, Result>(definition: {
  permission: AccessRule;
  inputSchema: Schema;
  run: (context: CommandContext, input: z.output<Schema>, committedDb: Db) => Promise<Result>;
}): DryRun<z.input<Schema>, Result> {
  const { permission, inputSchema, run } = definition;
  function runDryRun(session: Session, input: z.input<Schema>, approvals: readonly Approval[] = []): Promise<Result> {
    return runUserTransaction<Result>(session, permission, approvals, async (context) => {
      throw new RollbackError(await run(context, parseInput(inputSchema, input), session.database.reader));
    }).catch((error: unknown) => {
      if (error instanceof RollbackError) return error.result as Result;
      throw error;
    });
  }
  return Object.assign(runDryRun, { permission });
}

/** A command that posts the document `input.id`. Repeating it returns that document, so a double tap posts once. */
export function definePostingCommand<Schema extends z.ZodType<{ id: string }>, Type extends DocumentType>(
  definition: CommandDefinition<Schema, DocumentOf<NoInfer<Type>>> & { documentType: Type },
): Command<z.input<Schema>, DocumentOf<Type>> {
  return defineCommand({
    ...definition,
    async run(context, input) {
      const posted = await findDocument(context.db, input.id, [definition.documentType]);
      return redactDocumentCosts(context.user, posted?.document ?? (await definition.run(context, input)));
    },
  });
}

/** A read on the second connection, after the same permission check as a command. */
export function defineQuery<Result, Input = void>(definition: {
  permission: AccessRule;
  /** For a report or an export: its statements see one state, on a connection of their own. */
  usesSnapshot?: boolean | ((input: Input) => boolean);
  run: (context: ServiceContext, input: Input) => Promise<Result>;
}): Query<Input, Result> {
  const { permission, usesSnapshot, run } = definition;
  async function runQuery(session: Session, input: Input): Promise<Result> {
    const context = await authorizeUser(session, permission);
    const isSnapshot = typeof usesSnapshot === 'function' ? usesSnapshot(input) : usesSnapshot;
    return isSnapshot ? session.database.readSnapshot((db) => run({ ...context, db }, input)) : run(context, input);
  }
  function runInContext(context: ServiceContext, input: Input): Promise<Result> {
    requirePermission(context.user, permission);
    return run(context, input);
  }
  return Object.assign(runQuery, { permission, runInContext });
}
