export type SalesErrorCode =
  | 'insufficientStock'
  | 'expiredStock'
  | 'lotStopped'
  | 'itemNotForSale'
  | 'priceOverridden'
  | 'discountAboveLimit'
  | 'creditLimitExceeded'
  | 'newCustomer'
  | 'saleAmountsChanged'
  | 'quoteAlreadyConverted'
  | 'quoteVoided';
