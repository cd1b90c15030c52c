export type PurchasesErrorCode =
  'supplierNumberRepeated' | 'receivingExpiredGoods' | 'purchasedItemDeleted' | 'draftAlreadyPosted';
