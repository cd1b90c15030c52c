export type SalesErrorCode = 'insufficientStock' | 'expiredStock';
