export type ItemsErrorCode = 'barcodeInUse' | 'barcodeRepeated' | 'openingCostRequired';
