export type DebtsErrorCode =
  | 'moneyAccountRequired'
  | 'cashRegisterOfAnotherDevice'
  | 'settlementDiscountTooLarge'
  | 'settlementDiscountAboveLimit'
  | 'voucherRateChanged'
  | 'nothingToOffset';
