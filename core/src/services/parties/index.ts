export {
  canViewPartyBalances,
  getParty,
  requireBalanceAccess,
  searchParties,
  VIEW_PARTIES,
  type PartySearch,
  type PartyWithBalances,
} from './partyQueries';
export {
  confirmRepeatedPartyName,
  deleteParty,
  partyInputSchema,
  saveParty,
  toPartyInput,
  writeParty,
  type PartyInput,
} from './saveParty';
