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
  writeParty,
  type PartyInput,
} from './saveParty';
