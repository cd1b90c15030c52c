export * from './partyQueries';
export * from './saveParty';
