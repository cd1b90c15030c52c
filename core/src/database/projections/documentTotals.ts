import { sumBy } from 'es-toolkit';
import {
  buildDocumentSummary,
  getBranchKey,
  getDocumentEffects,
  hasDocumentType,
  mapPartyIds,
  SALE_INVOICE_TYPES,
  type KeptIdLookup,
  type PostedDocument,
} from '../../domain';
import type { DocumentEntry } from './correctionRows';
import { addJournalLine, addSaleTotals } from './ledgerTotals';
import { buildOpenItemChanges, type OpenItemAmounts } from './projectOpenItems';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

/** The effects of `statedDocument`, under the parties and items that merges have kept. */
export function buildEntry(statedDocument: PostedDocument, getKeptId: KeptIdLookup): DocumentEntry {
  const document = mapPartyIds(statedDocument, getKeptId);
  const effects = getDocumentEffects(document.type);
  const itemSales = effects.buildItemSales?.(document) ?? [];
  return {
    document,
    summary: buildDocumentSummary(document),
    lines: effects.buildJournalLines?.(document) ?? [],
    itemSales: itemSales.map((sale) => ({ ...sale, itemId: getKeptId(sale.itemId) })),
  };
}

export function addDocumentTotals(
  totals: TotalsBuffer,
  { document, summary, lines, itemSales }: DocumentEntry,
  sign: Sign,
): void {
  const { id: documentId, type, businessDate, hlc, userId } = document;
  const branchKey = getBranchKey(document);
  const imbalance = sumBy(lines, (line) => line.baseAmount);
  if (imbalance !== 0)
    throw new Error(`Unbalanced journal entry: documentId=${documentId}, type=${type}, imbalance=${imbalance}`);

  const effects = getDocumentEffects(type);
  for (const line of lines) addJournalLine(totals, { businessDate, hlc, documentId }, sign, line);
  for (const taxLine of effects.buildTaxLines?.(document) ?? [])
    totals.addRow('daily_tax_totals', sign, { businessDate, ...taxLine });
  for (const sale of itemSales) {
    totals.addRow('daily_item_sales', sign, { businessDate, branchKey, ...sale, cost: 0 });
    if (sale.quantityThousandths !== 0)
      totals.addRow('unstocked_sales', sign, { itemId: sale.itemId, documentId, lineCount: 1 });
  }
  for (const entry of effects.buildClearedBankEntries?.(document) ?? []) {
    totals.addRow('uncleared_bank_entries', sign, { ...entry, amount: -entry.amount });
    totals.addRow('cleared_bank_entries', sign, entry);
  }
  const { baseTotal = 0, partyId = null } = summary;
  totals.addRow('daily_document_totals', sign, { businessDate, type, userId, branchKey, documentCount: 1, baseTotal });
  addSaleTotals(totals, { type, businessDate, partyId, userId, branchKey }, sign, {
    invoiceCount: Number(hasDocumentType(document, SALE_INVOICE_TYPES)),
    sales: sumBy(lines, (line) => (line.account === 'sales' ? -line.baseAmount : 0)),
    returns: sumBy(lines, (line) => (line.account === 'salesReturns' ? line.baseAmount : 0)),
    cost: 0,
  });
}

export function listOpenItemChanges({
  added,
  removed,
}: Record<'added' | 'removed', DocumentEntry[]>): OpenItemAmounts[] {
  return [
    ...added.flatMap(({ document, lines }) => buildOpenItemChanges(document.id, lines, 1)),
    ...removed.flatMap(({ document, lines }) => buildOpenItemChanges(document.id, lines, -1)),
  ];
}
