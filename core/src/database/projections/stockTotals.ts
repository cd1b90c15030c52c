import {
  buildBaseCurrencyLine,
  getCostOfSales,
  isSameBatch,
  MOVE_RULES,
  STOCK_OFFSET_ACCOUNTS,
  type ValuedStockMove,
} from '../../domain';
import { addJournalLine } from './ledgerTotals';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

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

  const soldThousandths = MOVE_RULES[kind].isSale ? -move.quantityThousandths : 0;
  const itemSale = { quantityThousandths: soldThousandths, revenue: 0, cost: getCostOfSales(move) };
  totals.addRow('daily_item_sales', sign, { businessDate, itemId, ...itemSale });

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

function hasSameBatchChanges(a: ValuedStockMove, b: ValuedStockMove): boolean {
  const changesOneBatch = a.batchChanges.length === 1 && b.batchChanges.length === 1 && !a.countedBatches;
  return changesOneBatch && isSameBatch(a, b) && a.quantityThousandths === b.quantityThousandths;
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
    // Most revalued moves change only in `value` and `costAdjustment`. Adding the difference is less work.
    if (stored && hasSameBatchChanges(move, stored)) {
      unmatchedMoves.delete(getMoveKey(move));
      const value = move.value - stored.value;
      const costAdjustment = move.costAdjustment - stored.costAdjustment;
      addMoveTotals(
        totals,
        { ...move, value, costAdjustment, quantityThousandths: 0, batchChanges: [] },
        1,
        baseCurrency,
      );
    } else addMoveTotals(totals, move, 1, baseCurrency);
  }
  for (const move of unmatchedMoves.values()) addMoveTotals(totals, move, -1, baseCurrency);
}
