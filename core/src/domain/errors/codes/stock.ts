export type StockErrorCode =
  | 'stockLinesRequired'
  | 'tooManyStockLines'
  | 'serviceHasNoStock'
  | 'batchQuantityExceeded'
  | 'batchRequired'
  | 'openingStockUnchanged'
  | 'sameWarehouse'
  | 'warehouseNameInUse'
  | 'warehouseNotEmpty'
  | 'warehouseIsDefault'
  | 'mainWarehouseRequired'
  | 'countInProgress'
  | 'invalidDayCount';
