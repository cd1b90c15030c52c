export type ShiftsErrorCode =
  | 'shiftAlreadyOpen'
  | 'shiftAlreadyClosed'
  | 'shiftOnAnotherDevice'
  | 'shiftNotCounted'
  | 'countingOtherShift'
  | 'closingOtherShift'
  | 'cashCountMissing'
  | 'floatReasonRequired'
  | 'floatDeposit'
  | 'floatWithdrawal'
  | 'floatOver'
  | 'floatShort';
