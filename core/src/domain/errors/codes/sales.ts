export type SalesErrorCode =
  | 'insufficientStock'
  | 'expiredStock'
  | 'itemNotForSale'
  | 'priceOverridden'
  | 'discountAboveLimit'
  | 'creditLimitExceeded'
  | 'newCustomer'
  | 'saleAmountsChanged'
  | 'quoteAlreadyConverted'
  | 'quoteVoided';
