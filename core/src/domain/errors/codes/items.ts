export type ItemsErrorCode =
  | 'barcodeInUse'
  | 'barcodeRepeated'
  | 'openingCostRequired'
  | 'unitNameRepeated'
  | 'unitFactorIsOne'
  | 'serviceTypeLocked'
  | 'itemHasHistory'
  | 'groupNameInUse'
  | 'decreaseTooLarge'
  | 'noPricesChanged';
