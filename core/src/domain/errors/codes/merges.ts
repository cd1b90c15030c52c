export type MergesErrorCode =
  | 'alreadyMerged'
  | 'mergeAlreadyUndone'
  | 'mergeFactorInvalid'
  | 'mergeFactorRequired'
  | 'mergeServiceWithGoods'
  | 'mergeTargetDeleted'
  | 'mergeWithItself';
