import { uniq } from 'es-toolkit';
import { loadKeptIds, loadMasterData, loadStockAmendments, type Db } from '../../database';
import {
  hasDocumentType,
  INVOICE_TYPES,
  restateBatches,
  restateInvoiceLine,
  restateStockLine,
  STOCK_DOCUMENT_TYPES,
  toStoredCost,
  type CountLine,
  type InvoiceLine,
  type Item,
  type ItemState,
  type PostedDocument,
  type StockLine,
} from '../../domain';
import { getBaseCurrency } from '../framework';

/** Returns a function that restates a line with `restateLine`. It keeps a line whose item has not synced yet. */
async function loadLineRestater(db: Db, lines: readonly { itemId: string }[]) {
  const statedIds = lines.map(({ itemId }) => itemId);
  const getKeptId = await loadKeptIds(db, statedIds);
  const itemIds = uniq([...statedIds, ...statedIds.map(getKeptId)]);
  const dataById = await loadMasterData(db, itemIds);
  const getAmendments = await loadStockAmendments(db, itemIds);
  return <Line extends { itemId: string }>(
    line: Line,
    hlc: number,
    restateLine: (line: Line, hlc: number, state: ItemState) => Line,
  ): Line => {
    // A count of a merged item sets only that item's part of the stock, so its line stays with it.
    const itemId = 'countedAt' in line && 'itemName' in line ? line.itemId : getKeptId(line.itemId);
    const data = dataById.get(itemId);
    return data ? restateLine(line, hlc, { item: JSON.parse(data) as Item, amendments: getAmendments(itemId) }) : line;
  };
}

/** `document` with the items that merges have kept, in their present base units and batch names. Its amounts are the same. */
export async function restateDocument<Document extends PostedDocument>(db: Db, document: Document): Promise<Document> {
  if (!hasDocumentType(document, [...INVOICE_TYPES, ...STOCK_DOCUMENT_TYPES])) return document;
  const { hlc } = document;
  const restate = await loadLineRestater(db, [...document.lines, ...(document.stockCountAdjustments ?? [])]);
  const lines = document.lines.map((line: InvoiceLine | StockLine | CountLine) =>
    'allocations' in line
      ? restate(line, hlc, restateInvoiceLine)
      : restate(line, 'countedAt' in line ? line.countedAt.hlc : hlc, restateStockLine),
  );
  const stockCountAdjustments = document.stockCountAdjustments?.map((adjustment) =>
    restate(adjustment, hlc, restateBatches),
  );
  return { ...document, lines, ...(stockCountAdjustments && { stockCountAdjustments }) };
}

export function restateDocuments<Document extends PostedDocument>(
  db: Db,
  documents: readonly Document[],
): Promise<Document[]> {
  return Promise.all(documents.map((document) => restateDocument(db, document)));
}

/** Like `restateDocument`, for the lines of a count that is not posted yet. A line takes a cost that was entered since. */
export async function restateCountLines<Line extends CountLine>(db: Db, lines: readonly Line[]): Promise<Line[]> {
  if (lines.length === 0) return [];
  const restate = await loadLineRestater(db, lines);
  const baseCurrency = await getBaseCurrency(db);
  const restateLine = (line: Line, hlc: number, state: ItemState): Line => {
    const restated = restateStockLine(line, hlc, state);
    return line.unitCost === '0' ? { ...restated, unitCost: toStoredCost(state.item.cost, baseCurrency) } : restated;
  };
  return lines.map((line) => restate(line, line.countedAt.hlc, restateLine));
}
