export type ItemsErrorCode =
  | 'baseUnitChanged'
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
