export type PartiesErrorCode =
  'partyDeleted' | 'partyHasBalance' | 'partyHasCheques' | 'partyNameRepeated' | 'invalidPaymentTerm';
