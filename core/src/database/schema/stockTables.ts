import { MAIN_WAREHOUSE_ID, type IsoDate, type StockAmendment, type StockMoveKind } from '../../domain';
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

/** The moves of a count or of opening stock. A query must repeat this text to use `count_moves_by_item`. */
export const COUNT_MOVE_CONDITION = `kind IN ('count', 'opening')`;

/** The moves that added stock without a purchase and without a cost. Repeat this text to use `uncosted_receipts`. */
export const UNCOSTED_RECEIPT_CONDITION = `averageValue = 0 AND quantityThousandths > 0
  AND (${COUNT_MOVE_CONDITION} OR (kind = 'saleReturn' AND balanceThousandths > 0))`;

/** The goods that a transfer sent and its receipt lacks. A query must repeat this text to use `transit_losses`. */
export const TRANSIT_LOSS_CONDITION = `kind = 'transitLoss' AND quantityThousandths < 0`;

/** The moves outside the main warehouse. A query must repeat this text to use `moves_by_warehouse`. */
export const OTHER_WAREHOUSE_CONDITION = `warehouseId <> '${MAIN_WAREHOUSE_ID}'`;

export const STOCK_TABLES = {
  /** The moves of the effective documents after the item's amendments, each with the item's balance after it. */
  stock_moves: {
    key: { itemId: text(), ...MOVE_TIME_COLUMNS, documentId: text(), moveIndex: integer() },
    values: {
      ...BALANCE_COLUMNS,
      kind: text<StockMoveKind>(),
      warehouseId: text(),
      /** The item's quantity in the warehouse after the move. Null in the main warehouse, which has the rest. */
      warehouseThousandths: nullable(integer()),
      ...BATCH_COLUMNS,
      quantityThousandths: integer(),
      /** The unit cost that the document states is the ratio of these two. */
      costValue: integer(),
      costThousandths: integer(),
      value: integer(),
      costAdjustment: integer(),
      /** JSON of the fields that most moves lack. See `MoveDetails`. */
      details: nullable(text()),
    },
    indexes: {
      purchase_moves_by_item: `(itemId, kind, businessDate, hlc) WHERE kind = 'purchase'`,
      count_moves_by_item: `(itemId, businessDate, hlc) WHERE ${COUNT_MOVE_CONDITION}`,
      moves_by_warehouse: `(itemId, warehouseId, businessDate, hlc) WHERE ${OTHER_WAREHOUSE_CONDITION}`,
      uncosted_receipts: `(itemId, businessDate) WHERE ${UNCOSTED_RECEIPT_CONDITION}`,
      transit_losses: `(documentId) WHERE ${TRANSIT_LOSS_CONDITION}`,
    },
  },
  /** The amendments of the effective documents. `data` is the JSON of a `StockAmendment`. */
  stock_amendments: {
    key: { itemId: text(), hlc: integer(), documentId: text() },
    values: { kind: text<StockAmendment['kind']>(), data: text() },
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
