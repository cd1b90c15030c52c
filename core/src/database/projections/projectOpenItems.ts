import { groupBy, sumBy, uniq } from 'es-toolkit';
import { ALL_DATES, DEBT_INVOICE_TYPES, getInvoiceTraits, isPartyAccount, type JournalLine } from '../../domain';
import { precompileQuery, type ParameterBinder } from '../precompileQuery';
import { toSqlList, type Db } from '../queryBuilder';
import { replaceRows, updateRowsById } from '../rowBatches';
import type { DocumentRow, Tables } from '../tables';
import { updateOldestDebts } from './oldestDebts';
import type { ProjectionBatch } from './ProjectionBatch';
import type { Sign } from './TotalsBuffer';

type OpenItemRow = Tables['open_items'];
export type OpenItemAmounts = Omit<OpenItemRow, 'dueDate' | 'hasDueDate' | 'invoiceSign'>;

/** What the journal lines of the document `documentId` add to open items: its own, and those that it settles. */
export function buildOpenItemChanges(documentId: string, lines: readonly JournalLine[], sign: Sign): OpenItemAmounts[] {
  return lines.flatMap(({ account, subledgerId, currency, amount, baseAmount, openItemId = documentId }) => {
    if (!isPartyAccount(account)) return [];
    const key = { partyId: subledgerId, currency, documentId: openItemId, account };
    return [{ ...key, amount: sign * amount, baseAmount: sign * baseAmount }];
  });
}

/** Sums `items` by key, and omits the settled ones. */
function sumOpenItems(items: readonly OpenItemAmounts[]): OpenItemAmounts[] {
  const itemByKey = new Map<string, OpenItemAmounts>();
  for (const { partyId, currency, documentId, account, amount, baseAmount } of items) {
    const key = [partyId, currency, documentId, account].join('\0');
    const sum = itemByKey.get(key) ?? { partyId, currency, documentId, account, amount: 0, baseAmount: 0 };
    itemByKey.set(key, { ...sum, amount: sum.amount + amount, baseAmount: sum.baseAmount + baseAmount });
  }
  return [...itemByKey.values()].filter(({ amount, baseAmount }) => amount !== 0 || baseAmount !== 0);
}

function getInvoiceSign({ type }: DocumentRow): OpenItemRow['invoiceSign'] {
  const invoiceType = DEBT_INVOICE_TYPES.find((debtType) => debtType === type);
  if (!invoiceType) return null;
  return getInvoiceTraits(invoiceType).paymentDirection === 'in' ? 1 : -1;
}

/** A payment can sync before the document that it settles. The item is not due until that document arrives. */
function buildOpenItemRow(item: OpenItemAmounts, document: DocumentRow | undefined): OpenItemRow {
  if (!document) return { ...item, dueDate: ALL_DATES.to, hasDueDate: 1, invoiceSign: null };
  const { dueDate, businessDate } = document;
  return {
    ...item,
    dueDate: dueDate ?? businessDate,
    hasDueDate: Number(dueDate !== null),
    invoiceSign: getInvoiceSign(document),
  };
}

function addUndatedDebts({ totals }: ProjectionBatch, items: readonly OpenItemRow[], sign: Sign): void {
  for (const { partyId, currency, amount, hasDueDate } of items) {
    if (!hasDueDate) totals.addRow('undated_debts', sign, { partyId, currency, sign: amount > 0 ? 1 : -1, amount });
  }
}

/** `items` are all open items of `documents`. */
async function updateOpenAmounts(db: Db, documents: readonly DocumentRow[], items: OpenItemRow[]): Promise<void> {
  const itemsByDocument = groupBy(items, (item) => item.documentId);
  const changes = documents.flatMap(({ id, partyId, openAmount: storedAmount }) => {
    // After an undone merge, another party's payment can name the invoice. It is that party's credit.
    const ownItems = (itemsByDocument[id] ?? []).filter((item) => item.partyId === partyId);
    const owedAmount = sumBy(ownItems, ({ amount, invoiceSign }) => amount * (invoiceSign ?? 0));
    const openAmount = Math.max(0, owedAmount);
    return openAmount === storedAmount ? [] : [{ id, openAmount }];
  });
  await updateRowsById(db, 'documents', changes);
}

const selectOpenItems = precompileQuery((db, bind: ParameterBinder<{ documentIds: string[] }>) =>
  db.selectFrom('open_items').selectAll().where('documentId', 'in', bind.list('documentIds')),
);

/** Applies `changes` to `open_items`, and updates what derives from it: `openAmount`, `oldest_debts`, `undated_debts`. */
export async function projectOpenItems(batch: ProjectionBatch, changes: readonly OpenItemAmounts[]): Promise<void> {
  const { db } = batch;
  const changedIds = changes.map((change) => change.documentId);
  // The stored items of a new document are those of payments that arrived before it.
  const storedItems = await selectOpenItems(db, { documentIds: [...changedIds, ...batch.newDocumentIds] });
  const documentIds = uniq([...changedIds, ...storedItems.map((item) => item.documentId)]);
  if (documentIds.length === 0) return;

  const documentById = await batch.loadDocumentRows(documentIds);
  const items = sumOpenItems([...storedItems, ...changes]).map((item) =>
    buildOpenItemRow(item, documentById.get(item.documentId)),
  );
  if (storedItems.length > 0)
    await db.deleteFrom('open_items').where('documentId', 'in', toSqlList(documentIds)).execute();
  await replaceRows(db, 'open_items', items);
  await updateOpenAmounts(db, [...documentById.values()], items);
  await updateOldestDebts(db, [...storedItems, ...items]);
  addUndatedDebts(batch, storedItems, -1);
  addUndatedDebts(batch, items, 1);
}
