export type PartiesErrorCode = 'partyHasBalance';
