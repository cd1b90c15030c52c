export type PurchasesErrorCode =
  | 'supplierNumberRepeated'
  | 'receivingExpiredGoods'
  | 'purchasedItemDeleted'
  | 'supplierDeleted'
  | 'draftAlreadyPosted';
