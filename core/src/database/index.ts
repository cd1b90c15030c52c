export * from './collections';
export * from './openDatabase';
export * from './projections/rebuildProjections';
export * from './queryBuilder';
export type { Checkpoint } from './storage/SqliteStorageInstance';
export * from './tables';
export * from './verifyLedger';
export { parseBatchRow, parseItemBalanceRow, parseStockMoveRow } from './projections/stockRows';
export { PROJECTION_TABLE_NAMES } from './projections/projectionSchema';
