import { z } from 'zod';
import {
  buildDocumentSummary,
  BusinessRuleError,
  canReplaceType,
  formatAmount,
  hasPermission,
  idSchema,
  moneyAnswerSchema,
  noteField,
  redactDocumentCosts,
  type MoneyAnswer,
  type PostedDocument,
} from '../../domain';
import { listDocumentChanges, type DocumentChange } from '../../domain/corrections';
import { followCorrectedBatches } from '../batches';
import {
  auditApprovals,
  buildAuditSubject,
  defineCommand,
  defineDryRun,
  defineQuery,
  findDocument,
  getDocument,
  getMasterRecord,
  requireApproval,
  writeAuditEvent,
  writeDocument,
  type Command,
  type CommandContext,
  type Query,
  type Session,
} from '../framework';
import { requireCompatibleReturns } from '../invoices';
import { describeEffects, type CorrectionEffects } from './describeEffects';
import { listApprovalFigures } from './listApprovalFigures';
import { bookMoneyDifference, listMoneyTimeChanges, trackMoneyChanges, type MoneyDifference } from './moneyDifference';
import { getCorrectableDocument, REQUEST_VOID, requireSameDateAsAdjustments, type VoidTarget } from './voidRules';
import { settleAfterVoids, startCorrection, writeVoid } from './writeVoid';

/** The command that posts a document of the original's type, such as `postSale`, and its input. */
export interface ReplacementRequest<Input extends { id: string } = { id: string }> {
  command: Command<Input, PostedDocument>;
  input: Input;
}

const correctionInputSchema = z.object({
  documentId: idSchema,
  command: z.custom<Command<never, PostedDocument>>((command) => typeof command === 'function'),
  /** `command` validates the other fields. */
  input: z.custom<{ id: string }>((input) => z.object({ id: idSchema }).safeParse(input).success),
  moneyAnswer: moneyAnswerSchema.default('recordedWrongly'),
  reason: noteField,
});
export type CorrectionInput = z.input<typeof correctionInputSchema>;

/** Builds the input of `correctDocument` and `previewCorrection`, and checks that `input` suits `command`. */
export function buildCorrectionInput<Input extends { id: string }>(
  fields: ReplacementRequest<Input> & { documentId: string; moneyAnswer?: MoneyAnswer; reason?: string },
): CorrectionInput {
  return fields;
}

interface WrittenCorrection extends VoidTarget {
  replacement: PostedDocument;
  moneyDifference: MoneyDifference;
}

function listVoidedDocuments({ document, status, companions }: VoidTarget): PostedDocument[] {
  return status === 'voided' ? [] : [document, ...companions];
}

async function writeCorrection(
  context: CommandContext,
  { documentId, command, input, moneyAnswer, reason }: z.output<typeof correctionInputSchema>,
): Promise<WrittenCorrection> {
  const { db } = context;
  const target = await getCorrectableDocument(context, documentId);
  const { document: original } = target;
  const listMoneyChanges = await trackMoneyChanges(db);
  const correctionContext = await startCorrection(context, original, { replacementId: input.id });
  for (const document of listVoidedDocuments(target)) await writeVoid(correctionContext, document, { reason });

  await command.runInContext(correctionContext, input as never);
  const { document: replacement } = await getDocument(db, input.id);
  if (replacement.replaces?.id !== original.id || !canReplaceType(original.type, replacement.type))
    throw new BusinessRuleError('notCorrectable');
  await followCorrectedBatches(correctionContext, original, replacement);
  await requireSameDateAsAdjustments(db, original, replacement);
  await requireCompatibleReturns(db, original, replacement);

  const moneyDifference = await bookMoneyDifference(
    correctionContext,
    replacement,
    await listMoneyChanges(),
    moneyAnswer,
    target.status === 'voided' ? [] : await listMoneyTimeChanges(db, original, replacement),
  );
  await settleAfterVoids(context, [original], replacement);
  const details = { replacementNumber: replacement.number ?? '', reason };
  await writeAuditEvent(context, { ...buildAuditSubject(original), event: 'correction', details });
  return { ...target, replacement, moneyDifference };
}

async function formatTotal({ db }: CommandContext, document: PostedDocument): Promise<string> {
  const { total = 0, currency = document.baseCurrency } = buildDocumentSummary(document);
  const amount = formatAmount(total, await getMasterRecord(db, 'currency', currency));
  return currency === document.baseCurrency ? amount : `${amount} ${currency}`;
}

async function requireCorrectionApproval(
  context: CommandContext,
  { document: original, replacement }: WrittenCorrection,
): Promise<void> {
  if (hasPermission(context.user, 'documents.void')) return;
  const parameters = {
    number: original.number ?? '',
    oldTotal: await formatTotal(context, original),
    newTotal: await formatTotal(context, replacement),
  };
  requireApproval(
    context,
    'correctingOwnSale',
    parameters,
    await listApprovalFigures(context.db, original, replacement),
  );
  await auditApprovals(context, original);
}

/**
 * Voids a document and runs `command` to post its replacement, in one transaction. The replacement takes the original's
 * position, payments and returns. Repeating it returns that replacement.
 */
export const correctDocument = defineCommand({
  permission: REQUEST_VOID,
  inputSchema: correctionInputSchema,
  async run(context, input): Promise<PostedDocument> {
    const posted = await findDocument(context.db, input.input.id);
    if (posted?.document.replaces?.id === input.documentId) return redactDocumentCosts(context.user, posted.document);
    const correction = await writeCorrection(context, input);
    await requireCorrectionApproval(context, correction);
    return redactDocumentCosts(context.user, correction.replacement);
  },
});

export interface CorrectionPreview extends CorrectionEffects {
  original: PostedDocument;
  replacement: PostedDocument;
  changes: DocumentChange[];
}

/** What `correctDocument` would change. It needs the same confirmations, except a manager's for the correction itself. */
export const previewCorrection = defineDryRun({
  permission: REQUEST_VOID,
  inputSchema: correctionInputSchema,
  async run(context, input, committedDb): Promise<CorrectionPreview> {
    const correction = await writeCorrection(context, input);
    const original = redactDocumentCosts(context.user, correction.document);
    const replacement = redactDocumentCosts(context.user, correction.replacement);
    const effects = await describeEffects(context, committedDb, correction);
    return { ...effects, original, replacement, changes: listDocumentChanges(original, replacement) };
  },
});

/** Throws the refusal that `correctDocument` would for any replacement, so that the user learns it before editing. */
export const checkCorrectable = defineQuery({
  permission: REQUEST_VOID,
  async run(context, documentId: string): Promise<true> {
    await getCorrectableDocument(context, documentId);
    return true;
  },
});

const runWithoutOriginal = defineDryRun({
  permission: REQUEST_VOID,
  inputSchema: z.object({ documentId: idSchema, read: z.custom<(context: CommandContext) => Promise<unknown>>() }),
  async run(context, { documentId, read }) {
    const target = await getCorrectableDocument(context, documentId);
    const correctionContext = await startCorrection(context, target.document);
    // Not `writeVoid`, since a query cannot answer the questions of `postDocument`.
    for (const document of listVoidedDocuments(target))
      await writeDocument(correctionContext, 'void', { target: document, reason: '', isPrivate: false });
    return read(correctionContext);
  },
});

/**
 * Runs `query` on the data that the replacement of `documentId` will find. The form of a correction then offers what the
 * original has used up, such as a returnable quantity or an open debt.
 */
export function queryDuringCorrection<Input, Result>(
  session: Session,
  { documentId, query, input }: { documentId: string; query: Query<Input, Result>; input: Input },
): Promise<Result> {
  const read = (context: CommandContext): Promise<Result> => query.runInContext(context, input);
  return runWithoutOriginal(session, { documentId, read }) as Promise<Result>;
}
