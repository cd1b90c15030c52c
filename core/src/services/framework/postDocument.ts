import {
  BusinessRuleError,
  getToday,
  hasPermission,
  listStockMoves,
  type DocumentOf,
  type DocumentType,
} from '../../domain';
import { askAboutCashCounts, listPastChanges } from './askAboutCashCounts';
import { askAboutCounts } from './askAboutCounts';
import { requireApproval } from './authorization';
import { checkJournalAmounts, checkStockValues } from './checkAmountLimits';
import { confirmDateAfterOpenings } from './confirmDateAfterOpenings';
import { confirmMoneyMovements } from './confirmMoneyMovements';
import { confirmPlausibleDates } from './confirmPlausibleDates';
import { confirmPlausibleQuantities } from './confirmPlausibleQuantities';
import type { CommandContext } from './context';
import { requireOpenPeriod } from './postingDate';
import { listTotalFigures } from './refusalFigures';
import { restateCashCounts } from './restateCashCounts';
import {
  auditApprovals,
  buildAuditSubject,
  buildDocument,
  findReplacedDocument,
  storeDocument,
  writeAuditEvent,
  type DocumentFields,
} from './writeDocument';

/** Numbers, stores and projects a document. Checks its amounts and dates, the period lock, later counts and the money accounts that it uses. */
export async function postDocument<Type extends DocumentType>(
  context: CommandContext,
  type: Type,
  fields: DocumentFields<Type>,
): Promise<DocumentOf<Type>> {
  const today = getToday(context.platform.clock);
  const original = findReplacedDocument(context, fields.id);
  const businessDate = (fields.businessDate === undefined ? original?.businessDate : fields.businessDate) ?? today;
  if (businessDate > today) throw new BusinessRuleError('futureDate', {}, 'businessDate');
  await requireOpenPeriod(context.db, businessDate);
  const isBackdated = businessDate < today && businessDate !== original?.businessDate;

  const document = await buildDocument(context, type, { ...fields, businessDate });
  checkJournalAmounts(document);
  const stockMoves = listStockMoves(document);
  await confirmPlausibleQuantities(context, stockMoves);
  if (isBackdated && !hasPermission(context.user, 'documents.backdate')) {
    const dateFigure = { label: 'date', before: original?.businessDate ?? today, value: businessDate } as const;
    requireApproval(context, 'backdating', { businessDate }, [
      ...(await listTotalFigures(context, document)),
      dateFigure,
    ]);
  }
  // A mistyped date must be noticed before the questions that follow from it.
  if (businessDate !== original?.businessDate) confirmPlausibleDates(context, document, today);
  const stockCountAdjustments = await askAboutCounts(context, { original: original ?? null, document });
  if (stockCountAdjustments) document.stockCountAdjustments = stockCountAdjustments;
  const moneyAnswers = await askAboutCashCounts(context, original, document);
  Object.assign(document, moneyAnswers);
  await storeDocument(context, document);
  await checkStockValues(context.db, stockMoves);
  if (isBackdated) await confirmDateAfterOpenings(context, document);
  // A correction has yet to book its money, and its preview shows an overdrawn account.
  if (!context.correction) {
    if (moneyAnswers) await restateCashCounts(context, document, await listPastChanges(context.db, document));
    await confirmMoneyMovements(context, document);
  }
  if (isBackdated)
    await writeAuditEvent(context, { ...buildAuditSubject(document), event: 'backdating', details: { businessDate } });
  await auditApprovals(context, document);
  return document;
}
