import { sumBy } from 'es-toolkit';
import { buildDocumentSummary, getDocumentEffects, type OrderedStockMove, type PostedDocument } from '../../domain';
import type { Db } from '../queryBuilder';
import { insertDocumentRows } from './documentRows';
import { updateDocumentStatuses } from './documentStatus';
import { raiseHighWaterMarks } from './highWaterMarks';
import { projectStockMoves } from './projectStockMoves';
import { TotalsBuffer, type Sign } from './TotalsBuffer';

function addDocumentTotals(totals: TotalsBuffer, document: PostedDocument, sign: Sign): void {
  const { id: documentId, type, businessDate, hlc, userId } = document;
  const effects = getDocumentEffects(type);

  const journalLines = effects.buildJournalLines?.(document) ?? [];
  const imbalance = sumBy(journalLines, (line) => line.baseAmount);
  if (imbalance !== 0)
    throw new Error(`Unbalanced journal entry: documentId=${documentId}, type=${type}, imbalance=${imbalance}`);

  for (const line of journalLines) totals.addJournalLine({ businessDate, hlc, documentId }, sign, line);
  for (const taxLine of effects.buildTaxLines?.(document) ?? [])
    totals.addRow('daily_tax_totals', sign, { businessDate, ...taxLine });
  for (const sale of effects.buildItemSales?.(document) ?? [])
    totals.addRow('daily_item_sales', sign, { businessDate, ...sale, cost: 0 });
  for (const entry of effects.buildClearedBankEntries?.(document) ?? [])
    totals.addRow('uncleared_bank_entries', sign, { ...entry, amount: -entry.amount });
  const { baseTotal = 0, partyId } = buildDocumentSummary(document);
  totals.addRow('daily_document_totals', sign, { businessDate, type, userId, documentCount: 1, baseTotal });
  if (type !== 'sale' && type !== 'saleReturn') return;
  totals.addRow('daily_sale_totals', sign, {
    businessDate,
    partyId: partyId ?? '',
    userId,
    invoiceCount: Number(type === 'sale'),
    sales: sumBy(journalLines, (line) => (line.account === 'sales' ? -line.baseAmount : 0)),
    returns: sumBy(journalLines, (line) => (line.account === 'salesReturns' ? line.baseAmount : 0)),
    cost: 0,
  });
}

function addUsedCurrencies(totals: TotalsBuffer, document: PostedDocument): void {
  const journalLines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  for (const currency of new Set([buildDocumentSummary(document), ...journalLines].map((entry) => entry.currency))) {
    if (currency && currency !== document.baseCurrency)
      totals.addRow('used_currencies', 1, { currency, documentCount: 1 });
  }
}

function buildOrderedMoves(document: PostedDocument): OrderedStockMove[] {
  const moves = getDocumentEffects(document.type).buildStockMoves?.(document) ?? [];
  return moves.map((move, moveIndex) => {
    const { businessDate, hlc } = move.countedAt ?? document;
    return { businessDate, hlc, documentId: document.id, moveIndex, ...move };
  });
}

/** Updates every projection for newly stored documents. The result does not depend on their arrival order. */
export async function projectDocuments(db: Db, documents: PostedDocument[]): Promise<void> {
  if (!documents[0]) return;
  await insertDocumentRows(db, documents);
  await raiseHighWaterMarks(db, documents);

  const { applied, removed } = await updateDocumentStatuses(db, documents);
  const totals = new TotalsBuffer();
  for (const document of documents) addUsedCurrencies(totals, document);
  for (const document of applied) addDocumentTotals(totals, document, 1);
  for (const document of removed) addDocumentTotals(totals, document, -1);
  await projectStockMoves(db, totals, {
    added: applied.flatMap(buildOrderedMoves),
    removed: removed.flatMap(buildOrderedMoves),
    baseCurrency: documents[0].baseCurrency,
  });
  await totals.writeChanges(db);
}
