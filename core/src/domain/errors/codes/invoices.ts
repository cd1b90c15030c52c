export type InvoicesErrorCode =
  | 'linesRequired'
  | 'tooManyLines'
  | 'discountExceedsAmount'
  | 'paymentsBelowTotal'
  | 'paymentsAboveTotal'
  | 'creditNeedsParty'
  | 'bankAccountRequired'
  | 'dueDateTooEarly'
  | 'alreadyVoided'
  | 'notVoidable'
  | 'voidBlockedByDocument';
