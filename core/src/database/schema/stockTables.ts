import type { IsoDate, StockMoveKind } from '../../domain';
import { integer, nullable, text, type TableDefinition } from './tableDefinition';

/** `expiryDate` is an empty string where the domain has null, because it is part of primary keys. */
export const BATCH_COLUMNS = { lotNumber: text(), expiryDate: text() };

const MOVE_TIME_COLUMNS = { businessDate: text<IsoDate>(), hlc: integer() };

/** An item's stock over all warehouses. */
const BALANCE_COLUMNS = {
  balanceThousandths: integer(),
  balanceValue: integer(),
  /** The average cost is the ratio of these two. `averageThousandths` is 0 while the item has none. */
  averageValue: integer(),
  averageThousandths: integer(),
};

export const STOCK_TABLES = {
  /** The moves of the effective documents, each with the item's balance after it. */
  stock_moves: {
    key: { itemId: text(), ...MOVE_TIME_COLUMNS, documentId: text(), moveIndex: integer() },
    values: {
      ...BALANCE_COLUMNS,
      kind: text<StockMoveKind>(),
      warehouseId: text(),
      ...BATCH_COLUMNS,
      quantityThousandths: integer(),
      /** The unit cost that the document states is the ratio of these two. */
      costValue: integer(),
      costThousandths: integer(),
      value: integer(),
      costAdjustment: integer(),
      /** JSON: `source` of a sale return, or `countedBatches` and `batchChanges` of a count. */
      details: nullable(text()),
    },
    indexes: { purchase_moves_by_item: `(itemId, kind, businessDate, hlc) WHERE kind = 'purchase'` },
  },
  /** One row for each item that has moves: the time of the last one, and the balance after it. */
  item_balances: {
    key: { itemId: text() },
    values: { ...MOVE_TIME_COLUMNS, ...BALANCE_COLUMNS, lastSaleDate: nullable(text<IsoDate>()) },
  },
  /** The active stocked items whose balance is at or below their minimum. */
  item_shortages: {
    key: { id: text() },
    values: { searchText: text() },
    indexes: { item_shortages_by_search_text: '(searchText)' },
  },
} satisfies Record<string, TableDefinition>;
