import { sql } from 'kysely';
import { z } from 'zod';
import type { Db, DocumentRow } from '../../database';
import {
  buildDocumentSummary,
  BusinessRuleError,
  canRequestVoid,
  formatAmount,
  getDocumentEffects,
  getDocumentTraits,
  hasPermission,
  idSchema,
  nameField,
  toDocumentReference,
  type AccessRule,
  type PostedDocument,
} from '../../domain';
import { writeOffExchangeResidues } from '../accounts';
import { reallocatePartyCredit } from '../debts';
import {
  auditApprovals,
  buildAuditSubject,
  definePostingCommand,
  defineQuery,
  getMasterRecord,
  getVisibleDocument,
  postDocument,
  requireApproval,
  requireCashierShift,
  requireOpenPeriod,
  writeAuditEvent,
  type CommandContext,
  type ServiceContext,
} from '../framework';

const REQUEST_VOID: AccessRule = ['documents.void', 'sales.create'];

export const voidInputSchema = z.object({ id: idSchema, documentId: idSchema, reason: nameField });

/**
 * An effective document that refers to `documentId`, or a purchase return that settled it. A supplier's invoice with
 * both purchased and returned lines posts such a return, whose `referenceId` is not that purchase.
 */
function findDependentDocument(db: Db, documentId: string): Promise<Pick<DocumentRow, 'id' | 'number'> | undefined> {
  const settlingReturns = db
    .selectFrom('open_item_settlements')
    .innerJoin('documents', 'documents.id', 'documentId')
    .select(['id', 'number'])
    .where('openItemId', '=', documentId)
    .where('type', '=', sql.lit('purchaseReturn'));
  return db
    .selectFrom('documents')
    .select(['id', 'number'])
    .where('referenceId', '=', documentId)
    .where('status', '=', sql.lit('effective'))
    .unionAll(settlingReturns)
    .limit(sql.lit(1))
    .executeTakeFirst();
}

async function getVoidableDocument(context: ServiceContext, documentId: string): Promise<PostedDocument> {
  const { document: target, status } = await getVisibleDocument(context, documentId);
  const { voidRule } = getDocumentTraits(target.type);
  const effects = getDocumentEffects(target.type);
  if (status === 'voided') throw new BusinessRuleError('alreadyVoided');
  if (!voidRule || (voidRule.cancelsDuplicates && status === 'duplicate')) throw new BusinessRuleError('notVoidable');
  if (!canRequestVoid(context.user, target)) throw new BusinessRuleError('permissionDenied');
  // A count's lines take effect on the dates on which they were counted, which can precede the document's date.
  const countDates = effects.buildStockMoves?.(target).flatMap((move) => move.countedAt?.businessDate ?? []) ?? [];
  for (const date of new Set([target.businessDate, ...countDates])) await requireOpenPeriod(context.db, date);

  const dependent = await findDependentDocument(context.db, documentId);
  if (dependent)
    throw new BusinessRuleError('voidBlockedByDocument', { documentId: dependent.id, number: dependent.number ?? '' });
  if (effects.buildJournalLines?.(target).some((line) => line.account === 'cashRegister'))
    await requireCashierShift(context);
  return target;
}

async function requireVoidApproval(context: CommandContext, target: PostedDocument): Promise<void> {
  if (hasPermission(context.user, 'documents.void')) return;
  const { total: amount = 0, currency = target.baseCurrency } = buildDocumentSummary(target);
  const total = formatAmount(amount, await getMasterRecord(context.db, 'currency', currency));
  requireApproval(context, 'voidingOwnSale', { number: target.number ?? '', total, currency });
  await auditApprovals(context, target);
}

/** Throws the refusal that `voidDocument` would, so that the screen can show it before asking for a reason. */
export const checkVoidable = defineQuery({
  permission: REQUEST_VOID,
  async run(context, documentId: string): Promise<true> {
    await getVoidableDocument(context, documentId);
    return true;
  },
});

/** Cancels the effects of any voidable document on its original date. */
export const voidDocument = definePostingCommand({
  documentType: 'void',
  permission: REQUEST_VOID,
  inputSchema: voidInputSchema,
  async run(context, { id, documentId, reason }) {
    const target = await getVoidableDocument(context, documentId);
    await requireVoidApproval(context, target);
    const isPrivate = buildDocumentSummary(target).isPrivate ?? false;
    const document = await postDocument(context, 'void', {
      id,
      target: toDocumentReference(target),
      reason,
      isPrivate,
    });
    await writeAuditEvent(context, { ...buildAuditSubject(target), event: 'void', details: { reason } });
    await reallocatePartyCredit(context, target);
    await writeOffExchangeResidues(context);
    return document;
  },
});
