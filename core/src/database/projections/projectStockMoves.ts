import { groupBy } from 'es-toolkit';
import {
  buildBaseCurrencyLine,
  compareStockMoves,
  EMPTY_ITEM_BALANCE,
  STOCK_OFFSET_ACCOUNTS,
  valueStockMoves,
  type OrderedStockMove,
  type ValuedStockMove,
} from '../../domain';
import { insertRows } from '../insertRows';
import { toSqlList, type Db } from '../queryBuilder';
import type { ItemBalanceRow, StockMoveRow } from '../tables';
import {
  compareToMoveTime,
  loadSaleCosts,
  loadStartBatches,
  loadStockHistory,
  type StockHistory,
} from './stockHistory';
import { buildItemBalanceRow, buildStockMoveRow, parseItemBalanceRow } from './stockRows';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

interface StockChanges {
  added: OrderedStockMove[];
  removed: OrderedStockMove[];
  baseCurrency: string;
}

function addMoveTotals(totals: TotalsBuffer, move: ValuedStockMove, sign: Sign, baseCurrency: string): void {
  const { kind, itemId, warehouseId, businessDate, hlc, value, costAdjustment } = move;
  const journalLines = [
    buildBaseCurrencyLine({ baseCurrency }, 'inventory', value),
    buildBaseCurrencyLine({ baseCurrency }, STOCK_OFFSET_ACCOUNTS[kind], costAdjustment - value),
    buildBaseCurrencyLine({ baseCurrency }, 'costOfGoodsSold', -costAdjustment),
  ];
  for (const line of journalLines) {
    if (line.baseAmount !== 0) totals.addJournalLine(move, sign, line);
  }

  const cost = kind === 'sale' || kind === 'saleReturn' ? -value : -costAdjustment;
  totals.addRow('daily_item_sales', sign, { businessDate, itemId, quantityThousandths: 0, revenue: 0, cost });

  for (const { lotNumber, expiryDate, quantityThousandths } of move.batchChanges) {
    const batch = { itemId, lotNumber, expiryDate: expiryDate ?? '', quantityThousandths };
    totals.addRow('batch_balances', sign, { ...batch, warehouseId });
    if (lotNumber !== '' && quantityThousandths > 0)
      totals.addRow('lot_receipts', sign, { ...batch, businessDate, hlc });
  }
}

async function revalueMoves(db: Db, history: StockHistory, moves: OrderedStockMove[]): Promise<ValuedStockMove[]> {
  const start = {
    balance: history.startBalance ? parseItemBalanceRow(history.startBalance) : EMPTY_ITEM_BALANCE,
    batchesByWarehouse: await loadStartBatches(db, history, moves),
    saleCosts: await loadSaleCosts(db, history, moves),
  };
  return valueStockMoves(start, moves.sort(compareStockMoves));
}

/** Adds and removes stock moves. Each affected item is revalued from its earliest changed move onwards. */
export async function projectStockMoves(db: Db, totals: TotalsBuffer, changes: StockChanges): Promise<void> {
  const changedMovesByItem = groupBy([...changes.added, ...changes.removed], (move) => move.itemId);
  const itemIds = Object.keys(changedMovesByItem);
  if (itemIds.length === 0) return;

  const removedDocumentIds = new Set(changes.removed.map((move) => move.documentId));
  const storedBalances = await db
    .selectFrom('item_balances')
    .selectAll()
    .where('itemId', 'in', toSqlList(itemIds))
    .execute();
  const balanceByItem = new Map(storedBalances.map((row) => [row.itemId, row]));
  const moveRows: StockMoveRow[] = [];
  const balanceRows: ItemBalanceRow[] = [];

  for (const [itemId, changedMoves] of Object.entries(changedMovesByItem)) {
    const startTime = changedMoves.reduce((earliest, move) =>
      compareStockMoves(move, earliest) < 0 ? move : earliest,
    );
    const history = await loadStockHistory(db, itemId, startTime, balanceByItem.get(itemId));
    const remainingMoves = [...history.laterMoves, ...changedMoves].filter(
      (move) => !removedDocumentIds.has(move.documentId),
    );
    const valuedMoves = await revalueMoves(db, history, remainingMoves);

    if (history.laterMoves.length > 0) {
      await db
        .deleteFrom('stock_moves')
        .where('itemId', '=', itemId)
        .where(compareToMoveTime('>=', startTime))
        .execute();
    }
    for (const move of history.laterMoves) addMoveTotals(totals, move, -1, changes.baseCurrency);
    for (const move of valuedMoves) {
      addMoveTotals(totals, move, 1, changes.baseCurrency);
      moveRows.push(buildStockMoveRow(move));
    }

    const lastMove = valuedMoves.at(-1);
    const balanceRow = lastMove ? buildItemBalanceRow(lastMove) : history.startBalance;
    if (balanceRow) balanceRows.push(balanceRow);
    else await db.deleteFrom('item_balances').where('itemId', '=', itemId).execute();
  }

  await insertRows(db, 'stock_moves', moveRows);
  await insertRows(db, 'item_balances', balanceRows);
}
