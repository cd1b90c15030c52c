import {
  buildBaseCurrencyLine,
  getCostOfSales,
  isSameBatch,
  MOVE_RULES,
  STOCK_OFFSET_ACCOUNTS,
  type ValuedStockMove,
} from '../../domain';
import { addJournalLine } from './ledgerTotals';
import type { ProjectionBatch } from './ProjectionBatch';
import type { Sign } from './TotalsBuffer';

function addMoveTotals({ totals, moveSales, baseCurrency }: ProjectionBatch, move: ValuedStockMove, sign: Sign): void {
  const { kind, documentId, itemId, warehouseId, businessDate, hlc, value, costAdjustment } = move;
  const journalLines = [
    buildBaseCurrencyLine({ baseCurrency }, 'inventory', value),
    buildBaseCurrencyLine({ baseCurrency }, STOCK_OFFSET_ACCOUNTS[kind], costAdjustment - value),
    buildBaseCurrencyLine({ baseCurrency }, 'costOfGoodsSold', -costAdjustment),
  ];
  for (const line of journalLines) {
    if (line.baseAmount !== 0) addJournalLine(totals, move, sign, line);
  }

  const soldThousandths = MOVE_RULES[kind].isSale ? -move.quantityThousandths : 0;
  const cost = getCostOfSales(move);
  if (soldThousandths !== 0 || cost !== 0)
    moveSales.push({ documentId, sign, businessDate, itemId, quantityThousandths: soldThousandths, cost });

  for (const { lotNumber, expiryDate, quantityThousandths } of move.batchChanges) {
    const batch = { itemId, lotNumber, expiryDate: expiryDate ?? '', quantityThousandths };
    totals.addRow('batch_balances', sign, { warehouseId, ...batch });
    if ((lotNumber !== '' || expiryDate !== null) && quantityThousandths > 0)
      totals.addRow('lot_receipts', sign, { businessDate, hlc, ...batch });
  }
}

function getMoveKey({ documentId, moveIndex }: ValuedStockMove): string {
  return `${documentId} ${moveIndex}`;
}

function hasSameBatchChanges(a: ValuedStockMove, b: ValuedStockMove): boolean {
  const changesOneBatch = a.batchChanges.length === 1 && b.batchChanges.length === 1 && !a.countedBatches;
  return changesOneBatch && isSameBatch(a, b) && a.quantityThousandths === b.quantityThousandths;
}

/** Changes the totals from those of `storedMoves` to those of `valuedMoves`. */
export function replaceMoveTotals(
  batch: ProjectionBatch,
  storedMoves: readonly ValuedStockMove[],
  valuedMoves: readonly ValuedStockMove[],
): void {
  const unmatchedMoves = new Map(storedMoves.map((move) => [getMoveKey(move), move]));
  for (const move of valuedMoves) {
    const stored = unmatchedMoves.get(getMoveKey(move));
    // Most revalued moves change only in `value` and `costAdjustment`. Adding the difference is less work.
    if (stored && hasSameBatchChanges(move, stored)) {
      unmatchedMoves.delete(getMoveKey(move));
      const value = move.value - stored.value;
      const costAdjustment = move.costAdjustment - stored.costAdjustment;
      addMoveTotals(batch, { ...move, value, costAdjustment, quantityThousandths: 0, batchChanges: [] }, 1);
    } else addMoveTotals(batch, move, 1);
  }
  for (const move of unmatchedMoves.values()) addMoveTotals(batch, move, -1);
}
