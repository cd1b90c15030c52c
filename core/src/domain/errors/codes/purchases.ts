export type PurchasesErrorCode = 'supplierNumberRepeated';
