export type ChequesErrorCode =
  | 'chequeNumberRepeated'
  | 'chequeStatusChanged'
  | 'chequeEventTooEarly'
  | 'chequeNotDue'
  | 'chequeNotInHand'
  | 'endorsedAmountDiffers';
