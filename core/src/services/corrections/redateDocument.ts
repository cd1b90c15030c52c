import {
  buildDocumentSummary,
  BusinessRuleError,
  isRecurringExpense,
  type IsoDate,
  type PostedDocument,
} from '../../domain';
import { reverseMovement } from '../../domain/accounts';
import { redateFields } from '../../domain/clock';
import {
  buildAuditSubject,
  createId,
  listPastChanges,
  restateCashCounts,
  writeAuditEvent,
  writeDocument,
  type CommandContext,
} from '../framework';
import { getCorrectableDocument } from './voidRules';
import { settleAfterVoids, startCorrection } from './writeVoid';

/** Such a document exists only because its date seemed to have come, so it has no other date. */
function isCausedByDate(document: PostedDocument): boolean {
  return isRecurringExpense(document) || document.type === 'revaluation';
}

/** Not `writeVoid`: what was counted is not in question, so nothing is asked. */
async function writeUnaskedVoid(context: CommandContext, target: PostedDocument): Promise<void> {
  const isPrivate = buildDocumentSummary(target).isPrivate ?? false;
  await writeDocument(context, 'void', { target, reason: '', isPrivate });
}

async function cancelDocument(context: CommandContext, original: PostedDocument, businessDate: IsoDate): Promise<void> {
  const voidContext = await startCorrection(context, original);
  await writeUnaskedVoid(voidContext, original);
  const changes = (await listPastChanges(context.db, original)).map(({ movement, time }) => ({
    movement: reverseMovement(movement),
    time: { ...time, businessDate },
  }));
  await restateCashCounts(voidContext, original, changes);
  await writeAuditEvent(context, { ...buildAuditSubject(original), event: 'void', details: { reason: '' } });
}

async function replaceDocument(
  context: CommandContext,
  original: PostedDocument,
  businessDate: IsoDate,
): Promise<void> {
  const id = createId(context.platform);
  const correctionContext = await startCorrection(context, original, { replacementId: id });
  await writeUnaskedVoid(correctionContext, original);
  const fields = { ...redateFields(original, businessDate), id };
  const replacement = await writeDocument(correctionContext, original.type, fields);
  const details = { replacementNumber: replacement.number ?? '', reason: '' };
  await writeAuditEvent(context, { ...buildAuditSubject(original), event: 'correction', details });
}

/**
 * Corrects the date of a document that was really posted on `businessDate`. Its replacement keeps its `hlc`, and so
 * precedes what its device posted afterwards. Returns the refusal if the document cannot be corrected.
 */
export async function redateDocument(
  context: CommandContext,
  documentId: string,
  businessDate: IsoDate,
): Promise<BusinessRuleError | null> {
  const target = await getCorrectableDocument(context, documentId).catch((error: unknown) => {
    if (error instanceof BusinessRuleError) return error;
    throw error;
  });
  if (target instanceof BusinessRuleError) return target;
  const { document, status } = target;
  if (status !== 'effective') return null;
  await (isCausedByDate(document) ? cancelDocument : replaceDocument)(context, document, businessDate);
  await settleAfterVoids(context, [document]);
  return null;
}
