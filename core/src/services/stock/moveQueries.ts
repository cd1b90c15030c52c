import type { SelectQueryBuilder } from 'kysely';
import { createJsonFieldSelector, toSqlTable, type Db, type StockMoveRow, type Tables } from '../../database';
import type { MoveTime } from '../../domain';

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
