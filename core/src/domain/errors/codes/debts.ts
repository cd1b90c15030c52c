export type DebtsErrorCode =
  | 'moneyAccountRequired'
  | 'cashRegisterOfAnotherDevice'
  | 'settlementDiscountTooLarge'
  | 'settlementDiscountAboveLimit'
  | 'voucherRateChanged'
  | 'debtInOtherCurrency'
  | 'offsetAboveBalance'
  | 'nothingToOffset';
