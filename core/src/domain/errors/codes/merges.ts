export type MergesErrorCode =
  | 'alreadyMerged'
  | 'mergeAlreadyUndone'
  | 'mergeDuringCount'
  | 'mergeFactorInvalid'
  | 'mergeFactorRequired'
  | 'mergeServiceWithGoods'
  | 'mergeTargetDeleted'
  | 'mergeWithItself';
