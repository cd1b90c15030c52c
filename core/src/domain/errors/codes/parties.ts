export type PartiesErrorCode = 'partyDeleted' | 'partyHasBalance';
