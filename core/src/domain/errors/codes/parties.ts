export type PartiesErrorCode = 'partyDeleted' | 'partyHasBalance' | 'invalidPaymentTerm';
