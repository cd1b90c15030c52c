import { buildBaseCurrencyLine, STOCK_OFFSET_ACCOUNTS, type StockMoveKind, type ValuedStockMove } from '../../domain';
import { addJournalLine } from './ledgerTotals';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

/** True if the move's whole value is its item's cost of sales. For the other kinds, only `costAdjustment` is. */
const IS_COST_OF_SALES: Record<StockMoveKind, boolean> = {
  sale: true,
  saleReturn: true,
  purchase: false,
  purchaseReturn: false,
  transfer: false,
  writeOff: false,
  count: false,
  opening: false,
};

function addMoveTotals(totals: TotalsBuffer, move: ValuedStockMove, sign: Sign, baseCurrency: string): void {
  const { kind, itemId, warehouseId, businessDate, hlc, value, costAdjustment } = move;
  const journalLines = [
    buildBaseCurrencyLine({ baseCurrency }, 'inventory', value),
    buildBaseCurrencyLine({ baseCurrency }, STOCK_OFFSET_ACCOUNTS[kind], costAdjustment - value),
    buildBaseCurrencyLine({ baseCurrency }, 'costOfGoodsSold', -costAdjustment),
  ];
  for (const line of journalLines) {
    if (line.baseAmount !== 0) addJournalLine(totals, move, sign, line);
  }

  const cost = IS_COST_OF_SALES[kind] ? -value : -costAdjustment;
  totals.addRow('daily_item_sales', sign, { businessDate, itemId, quantityThousandths: 0, revenue: 0, cost });

  for (const { lotNumber, expiryDate, quantityThousandths } of move.batchChanges) {
    const batch = { itemId, lotNumber, expiryDate: expiryDate ?? '', quantityThousandths };
    totals.addRow('batch_balances', sign, { warehouseId, ...batch });
    if (lotNumber !== '' && quantityThousandths > 0)
      totals.addRow('lot_receipts', sign, { businessDate, hlc, ...batch });
  }
}

function getMoveKey({ documentId, moveIndex }: ValuedStockMove): string {
  return `${documentId} ${moveIndex}`;
}

/** Changes the totals from those of `storedMoves` to those of `valuedMoves`. */
export function replaceMoveTotals(
  totals: TotalsBuffer,
  storedMoves: readonly ValuedStockMove[],
  valuedMoves: readonly ValuedStockMove[],
  baseCurrency: string,
): void {
  const unmatchedMoves = new Map(storedMoves.map((move) => [getMoveKey(move), move]));
  for (const move of valuedMoves) {
    const stored = unmatchedMoves.get(getMoveKey(move));
    // Revaluing can change the quantities of a count. For any other move, only `value` and `costAdjustment` change.
    if (stored && !move.countedBatches) {
      unmatchedMoves.delete(getMoveKey(move));
      const value = move.value - stored.value;
      const costAdjustment = move.costAdjustment - stored.costAdjustment;
      addMoveTotals(totals, { ...move, value, costAdjustment, batchChanges: [] }, 1, baseCurrency);
    } else addMoveTotals(totals, move, 1, baseCurrency);
  }
  for (const move of unmatchedMoves.values()) addMoveTotals(totals, move, -1, baseCurrency);
}
