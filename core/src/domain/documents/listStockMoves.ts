import { mergeBatches, normalizeLotNumber } from '../batches';
import type { OrderedStockMove, StockMove } from '../ledger';
import { ZERO_COST } from '../values';
import { getDocumentEffects, type PostedDocument } from './postedDocument';

function buildAdjustmentMoves({ stockCountAdjustments = [] }: PostedDocument): StockMove[] {
  return stockCountAdjustments.flatMap(({ batches, ...adjustment }) =>
    batches.map((batch) => ({ ...adjustment, ...batch, kind: 'countAdjustment', unitCost: ZERO_COST })),
  );
}

/** The stock moves that `document` states, each with its position in the move order. */
export function listStockMoves(document: PostedDocument): OrderedStockMove[] {
  const ownMoves = getDocumentEffects(document.type).buildStockMoves?.(document) ?? [];
  return [...ownMoves, ...buildAdjustmentMoves(document)].map((move, moveIndex) => {
    const { businessDate, hlc } = move.countedAt ?? document;
    // Documents of schema version 2 hold lot numbers as they were typed.
    const lotNumber = normalizeLotNumber(move.lotNumber);
    const countedBatches = move.countedBatches && mergeBatches(move.countedBatches);
    return { businessDate, hlc, documentId: document.id, moveIndex, ...move, lotNumber, countedBatches };
  });
}
