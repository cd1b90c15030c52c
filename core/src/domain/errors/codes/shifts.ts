export type ShiftsErrorCode =
  | 'shiftAlreadyOpen'
  | 'shiftAlreadyClosed'
  | 'shiftOnAnotherDevice'
  | 'shiftNotCounted'
  | 'cashCountMissing'
  | 'floatReasonRequired'
  | 'floatDeposit'
  | 'floatWithdrawal'
  | 'floatOver'
  | 'floatShort';
