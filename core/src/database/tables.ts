import type { Generated } from 'kysely';
import type { MasterKind } from '../domain';
import type { ProjectionRows } from './schema/projectionSchema';

/**
 * A row of an RxDB collection, whose table `MIGRATIONS` creates. `data` is the document as JSON, without RxDB's own
 * fields.
 */
export interface CollectionRow {
  /** Increases with every write, so it serves as the replication checkpoint. */
  sequence: Generated<number>;
  id: string;
  revision: string;
  lastWriteTime: number;
  isRemoved: number;
  data: string;
}

export interface Tables extends ProjectionRows {
  posted_documents: CollectionRow;
  master_data: CollectionRow & { kind: Generated<MasterKind> };
  local_data: CollectionRow;
  /** One row. */
  projection_version: { version: number };
}

export type DocumentRow = Tables['documents'];
export type StockMoveRow = Tables['stock_moves'];

/** The columns that a row of `stock_moves` and of `item_balances` have in common. */
export type ItemBalanceRow = Omit<Tables['item_balances'], 'lastSaleDate'>;
