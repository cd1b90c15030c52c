export type ShiftsErrorCode =
  | 'shiftAlreadyOpen'
  | 'shiftAlreadyClosed'
  | 'shiftOnAnotherDevice'
  | 'cashCountMissing'
  | 'floatReasonRequired'
  | 'floatDeposit'
  | 'floatWithdrawal'
  | 'floatOver'
  | 'floatShort';
