import { sql, type SelectQueryBuilder } from 'kysely';
import { createJsonFieldSelector, toSqlTable, type Db, type StockMoveRow, type Tables } from '../../database';
import type { BatchQuantity, DateRange, MoveTime } from '../../domain';

interface ItemTime extends MoveTime {
  itemId: string;
}

type MoveTables = Tables & { itemTime: { value: string } };

const selectTimeField = createJsonFieldSelector<ItemTime>('itemTime.value');

/** The moves of each item at (`=`) or after (`>`) its time in `itemTimes`. */
export function selectMovesByTime(
  db: Db,
  operator: '=' | '>',
  itemTimes: readonly ItemTime[],
): SelectQueryBuilder<MoveTables, 'itemTime' | 'stock_moves', StockMoveRow> {
  return db
    .selectFrom(toSqlTable(itemTimes).as('itemTime'))
    .innerJoin('stock_moves', (join) => join.on('itemId', '=', selectTimeField('itemId')))
    .selectAll('stock_moves')
    .where((builder) =>
      builder(
        builder.refTuple('businessDate', 'hlc'),
        operator,
        builder.tuple(selectTimeField('businessDate'), selectTimeField('hlc')),
      ),
    );
}

interface LotChange extends Pick<StockMoveRow, 'kind' | 'businessDate' | 'hlc' | 'documentId' | 'lotNumber'> {
  quantityThousandths: number;
  /** The quantity of the whole move. */
  moveThousandths: number;
}

const selectChangeField = createJsonFieldSelector<BatchQuantity>('batchChange.value');

/** The changes of `lot` within `range`. A move that changed several batches lists them in `details.batchChanges`. */
export function selectLotChanges(
  db: Db,
  { itemId, lotNumber }: { itemId: string; lotNumber: string },
  range: DateRange,
): SelectQueryBuilder<Tables & { move: LotChange }, 'move', object> {
  const batchChanges = sql<{ value: string }>`json_each(details, '$.batchChanges')`;
  const changes = db
    .selectFrom('stock_moves')
    .leftJoin(batchChanges.as('batchChange'), (join) => join.onTrue())
    .select(({ fn }) => [
      'kind',
      'businessDate',
      'hlc',
      'documentId',
      'stock_moves.quantityThousandths as moveThousandths',
      fn.coalesce(selectChangeField('lotNumber'), 'lotNumber').as('lotNumber'),
      fn.coalesce(selectChangeField('quantityThousandths'), 'quantityThousandths').as('quantityThousandths'),
    ])
    .where('itemId', '=', itemId)
    .where((builder) => builder.between('businessDate', range.from, range.to))
    .where((builder) => builder('lotNumber', '=', lotNumber).or('details', 'is not', null));
  return db.selectFrom(changes.as('move')).where('move.lotNumber', '=', lotNumber);
}
