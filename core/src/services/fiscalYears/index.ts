export * from './closingChecklist';
export * from './fiscalYearCommands';
export * from './fiscalYearQueries';
export * from './yearArchives';
