import { isEqual, pick } from 'es-toolkit';
import { buildDocumentSummary, getDocumentEffects, type PostedDocument } from '../../domain';

/** What an entry shows of a document. */
export interface ReviewDocument extends Pick<PostedDocument, 'id' | 'type' | 'number' | 'userName'> {
  title: string | null;
  currency: string;
  total: number;
}

export function toReviewDocument(document: PostedDocument): ReviewDocument {
  const { title = null, currency = document.baseCurrency, total = 0 } = buildDocumentSummary(document);
  return { ...pick(document, ['id', 'type', 'number', 'userName']), title, currency, total };
}

/** Without base amounts, which follow from the rates and the carrying values that each device knew. */
function listFigures(document: PostedDocument): unknown[] {
  const effects = getDocumentEffects(document.type);
  const lines = (effects.buildJournalLines?.(document) ?? [])
    .filter(({ account, amount }) => amount !== 0 && account !== 'exchangeDifferences')
    // A cheque's subledger is the document that records it.
    .map(({ account, subledgerId, currency, amount }) =>
      [account, subledgerId === document.id ? '' : subledgerId, currency, amount].join(),
    );
  const moves = (effects.buildStockMoves?.(document) ?? []).map((move) =>
    JSON.stringify(
      pick(move, ['itemId', 'warehouseId', 'lotNumber', 'expiryDate', 'quantityThousandths', 'countedBatches']),
    ),
  );
  const { partyId, total } = buildDocumentSummary(document);
  return [document.type, partyId, total, [...lines, ...moves].sort()];
}

/** True if either document gives the same money, debts and stock. */
export function haveSameFigures(document: PostedDocument, other: PostedDocument): boolean {
  return isEqual(listFigures(document), listFigures(other));
}
