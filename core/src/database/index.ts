export * from './branchFilters';
export * from './collections';
export * from './documentVersions';
export * from './indexHints';
export * from './jsonFields';
export { loadKeptIds, loadMasterData, loadMasterDataOfKind } from './masterDataCache';
export * from './mergedRecords';
export * from './openDatabase';
export * from './postedDocuments';
export { rebuildProjections, type ProgressListener } from './projections/rebuildProjections';
export * from './precompileQuery';
export * from './queryBuilder';
export * from './revaluedBalances';
export * from './sqlFragments';
export type { Checkpoint } from './storage/SqliteStorageInstance';
export * from './sqlFragments';
export * from './tables';
export type { Transaction } from './transaction';
export * from './verifyLedger';
export { parseBatchRow, parseItemBalanceRow, parseStockMoveRow } from './projections/stockRows';
export { loadStockAmendments, parseAmendmentJson, selectAmendments } from './projections/stockAmendments';
export { loadMovePages } from './projections/stockHistory';
export {
  COUNT_MOVE_CONDITION,
  OTHER_WAREHOUSE_CONDITION,
  TRANSIT_LOSS_CONDITION,
  UNCOSTED_RECEIPT_CONDITION,
} from './schema/stockTables';
export { STOCKLESS_ITEM_CONDITION } from './schema/searchTables';
export { CREDIT_OPEN_ITEM_CONDITION } from './schema/debtTables';
export { HLC_MARK_NAME, SUBJECT_PREFIXES } from './schema/documentTables';
export { PROJECTION_TABLE_NAMES } from './schema/projectionSchema';
export * from './transfers';
