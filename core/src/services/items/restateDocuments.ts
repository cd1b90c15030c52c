import { loadMasterData, loadStockAmendments, type Db } from '../../database';
import {
  hasDocumentType,
  INVOICE_TYPES,
  restateInvoiceLine,
  restateStockLine,
  STOCK_DOCUMENT_TYPES,
  toStoredCost,
  type CountLine,
  type Item,
  type ItemState,
  type PostedDocument,
  type StockLine,
} from '../../domain';
import { getBaseCurrency } from '../framework';

/** Returns a function that restates a line with `restateLine`. It keeps a line whose item has not synced yet. */
async function loadLineRestater(db: Db, lines: readonly { itemId: string }[]) {
  const itemIds = lines.map(({ itemId }) => itemId);
  const dataById = await loadMasterData(db, itemIds);
  const getAmendments = await loadStockAmendments(db, itemIds);
  return <Line extends { itemId: string }>(
    line: Line,
    hlc: number,
    restateLine: (line: Line, hlc: number, state: ItemState) => Line,
  ): Line => {
    const data = dataById.get(line.itemId);
    return data
      ? restateLine(line, hlc, { item: JSON.parse(data) as Item, amendments: getAmendments(line.itemId) })
      : line;
  };
}

/** `document` in the base units and batch names that its items have now. Its amounts are the same. */
export async function restateDocument<Document extends PostedDocument>(db: Db, document: Document): Promise<Document> {
  if (hasDocumentType(document, INVOICE_TYPES)) {
    const restate = await loadLineRestater(db, document.lines);
    return { ...document, lines: document.lines.map((line) => restate(line, document.hlc, restateInvoiceLine)) };
  }
  if (!hasDocumentType(document, STOCK_DOCUMENT_TYPES)) return document;
  const restate = await loadLineRestater(db, document.lines);
  const lines = document.lines.map((line: StockLine | CountLine) =>
    restate(line, 'countedAt' in line ? line.countedAt.hlc : document.hlc, restateStockLine),
  );
  return { ...document, lines };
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
