export * from './closingChecklist';
export * from './fiscalYearCommands';
export * from './fiscalYearDetail';
export * from './fiscalYearQueries';
export * from './yearArchives';
