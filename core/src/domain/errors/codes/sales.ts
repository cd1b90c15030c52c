export type SalesErrorCode =
  | 'insufficientStock'
  | 'expiredStock'
  | 'itemNotForSale'
  | 'priceOverridden'
  | 'discountAboveLimit'
  | 'creditLimitExceeded'
  | 'saleAmountsChanged'
  | 'quoteAlreadyConverted'
  | 'quoteVoided';
