import { sumBy } from 'es-toolkit';
import { createJsonFieldSelector, loadMovePages, type Db } from '../../database';
import {
  EMPTY_ITEM_BALANCE,
  getCostOfSales,
  MergedStock,
  valueStockMoves,
  type DocumentReference,
  type IsoDate,
  type ItemBalance,
  type StockAmendment,
  type StockState,
  type ValuedStockMove,
} from '../../domain';

export interface CostFigures {
  stockValue: number;
  /** Of the sales after the locked period. */
  costOfSales: number;
  /** What counts and write-offs took after the locked period. */
  stockLosses: number;
}

export interface CostReplay {
  before: CostFigures;
  after: CostFigures;
  /** The replayed balance at the end of the locked period. Null if the item has no move in that period. */
  lockedBalance: ItemBalance | null;
}

const selectSourceField = createJsonFieldSelector<DocumentReference>('details', '$.source');

function isLoss({ kind }: ValuedStockMove): boolean {
  return kind === 'count' || kind === 'writeOff';
}

async function loadReturnedSaleClocks(db: Db, itemId: string): Promise<Set<number>> {
  const query = db.selectFrom('stock_moves').select(selectSourceField('hlc').as('saleHlc'));
  const rows = await query.where('itemId', '=', itemId).where('kind', '=', 'saleReturn').execute();
  return new Set(rows.map(({ saleHlc }) => saleHlc));
}

/** Values an item's whole history with `amendments` as if no period had ever been locked. It writes nothing. */
export async function replayCosts(
  db: Db,
  itemId: string,
  amendments: readonly StockAmendment[],
  lockedThrough: IsoDate | null,
): Promise<CostReplay> {
  const unlockedAmendments = amendments.map((amendment) => ({ ...amendment, lockedThrough: null }));
  const returnedSaleClocks = await loadReturnedSaleClocks(db, itemId);
  const isLocked = (move: ValuedStockMove): boolean => move.businessDate <= (lockedThrough ?? '');
  const addPage = ({ stockValue, costOfSales, stockLosses }: CostFigures, moves: ValuedStockMove[]): CostFigures => ({
    stockValue: moves.at(-1)?.balance.value ?? stockValue,
    costOfSales: costOfSales + sumBy(moves, (move) => (isLocked(move) ? 0 : getCostOfSales(move))),
    stockLosses: stockLosses - sumBy(moves, (move) => (isLoss(move) && !isLocked(move) ? move.value : 0)),
  });

  const zero = { stockValue: 0, costOfSales: 0, stockLosses: 0 };
  const replay: CostReplay = { before: zero, after: zero, lockedBalance: null };
  const sourceMoves: ValuedStockMove[] = [];
  let state: StockState = {
    balance: EMPTY_ITEM_BALANCE,
    batchesByWarehouse: new Map(),
    mergedStock: new MergedStock(amendments),
  };
  for await (const storedMoves of loadMovePages(db, itemId)) {
    // A `costCorrection` move stands in for the locked moves, which are valued again here.
    const moves = storedMoves.filter(({ kind }) => kind !== 'costCorrection').map(({ stated }) => stated);
    // `receivedLots` affects only batches, which are not used here.
    const start = { ...state, amendments: unlockedAmendments, sourceMoves, receivedLots: [] };
    const { valuedMoves, end } = valueStockMoves(start, moves);
    state = end;
    sourceMoves.push(...valuedMoves.filter(({ hlc }) => returnedSaleClocks.has(hlc)));
    replay.before = addPage(replay.before, storedMoves);
    replay.after = addPage(replay.after, valuedMoves);
    replay.lockedBalance = valuedMoves.filter(isLocked).at(-1)?.balance ?? replay.lockedBalance;
  }
  return replay;
}
