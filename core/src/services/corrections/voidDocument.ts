import { z } from 'zod';
import {
  buildDocumentSummary,
  formatAmount,
  hasPermission,
  idSchema,
  moneyAnswerSchema,
  nameField,
  type MoneyAnswer,
  type PostedDocument,
} from '../../domain';
import {
  askAboutCounts,
  auditApprovals,
  buildAuditSubject,
  createId,
  defineDryRun,
  definePostingCommand,
  getDocument,
  getMasterRecord,
  requireApproval,
  writeAuditEvent,
  type CommandContext,
  type CountAnswers,
} from '../framework';
import { describeEffects, type CorrectionEffects } from './describeEffects';
import { listApprovalFigures } from './listApprovalFigures';
import { bookMoneyDifference, trackMoneyChanges, type MoneyDifference } from './moneyDifference';
import { getVoidableDocument, REQUEST_VOID, type VoidTarget } from './voidRules';
import { settleAfterVoids, startCorrection, writeVoid } from './writeVoid';

export const voidInputSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  reason: nameField,
  moneyAnswer: moneyAnswerSchema.default('recordedWrongly'),
});
export type VoidInput = z.input<typeof voidInputSchema>;

async function requireVoidApproval(context: CommandContext, target: PostedDocument): Promise<void> {
  if (hasPermission(context.user, 'documents.void')) return;
  const { total: amount = 0, currency = target.baseCurrency } = buildDocumentSummary(target);
  const total = formatAmount(amount, await getMasterRecord(context.db, 'currency', currency));
  const figures = await listApprovalFigures(context.db, target, null);
  requireApproval(context, 'voidingOwnSale', { number: target.number ?? '', total, currency }, figures);
  await auditApprovals(context, target);
}

/** `id` is that of the void of `target.document`. */
async function writeVoids(
  context: CommandContext,
  target: VoidTarget,
  { id, reason, moneyAnswer }: { id?: string; reason: string; moneyAnswer: MoneyAnswer },
  countAnswers: CountAnswers,
): Promise<MoneyDifference> {
  const documents = [target.document, ...target.companions];
  const correctionId = createId(context.platform);
  const differences: MoneyDifference[] = [];
  for (const document of documents) {
    // The void of a duplicate changes nothing, so it must not overrule another device's correction.
    const voidContext =
      target.status === 'duplicate' ? context : await startCorrection(context, document, { correctionId });
    const listMoneyChanges = await trackMoneyChanges(context.db);
    const original = target.status === 'duplicate' ? null : document;
    const stockCountAdjustments = await askAboutCounts(context, { original, document: null }, countAnswers);
    await writeVoid(voidContext, document, {
      id: document === target.document ? id : undefined,
      reason,
      stockCountAdjustments,
    });
    await writeAuditEvent(context, { ...buildAuditSubject(document), event: 'void', details: { reason } });
    differences.push(await bookMoneyDifference(voidContext, document, await listMoneyChanges(), moneyAnswer));
  }
  await settleAfterVoids(context, documents);
  return {
    changes: differences.flatMap(({ changes }) => changes),
    needsAnswer: differences.some(({ needsAnswer }) => needsAnswer),
  };
}

/** Cancels the effects of any voidable document, and of those that were posted with it, on their original dates. */
export const voidDocument = definePostingCommand({
  documentType: 'void',
  permission: REQUEST_VOID,
  inputSchema: voidInputSchema,
  async run(context, input) {
    const target = await getVoidableDocument(context, input.documentId);
    await requireVoidApproval(context, target.document);
    await writeVoids(context, target, input, context.approvals);
    return (await getDocument(context.db, input.id, ['void'])).document;
  },
});

/** What `voidDocument` would change. Throws the refusal that it would, but asks for no manager. */
export const previewVoid = defineDryRun({
  permission: REQUEST_VOID,
  inputSchema: voidInputSchema.pick({ documentId: true, moneyAnswer: true }),
  async run(context, { documentId, moneyAnswer }, committedDb): Promise<CorrectionEffects> {
    const target = await getVoidableDocument(context, documentId);
    const moneyDifference = await writeVoids(context, target, { reason: '', moneyAnswer }, 'usualAnswers');
    return describeEffects(context, committedDb, { ...target, replacement: null, moneyDifference });
  },
});
