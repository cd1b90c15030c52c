export type InvoicesErrorCode =
  | 'linesRequired'
  | 'tooManyLines'
  | 'discountExceedsAmount'
  | 'paymentsBelowTotal'
  | 'paymentsAboveTotal'
  | 'creditNeedsParty'
  | 'bankAccountRequired'
  | 'dueDateTooEarly'
  | 'periodEndTooEarly'
  | 'alreadyVoided'
  | 'notVoidable'
  | 'voidBlockedByDocument';
