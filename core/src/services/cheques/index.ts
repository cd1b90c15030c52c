export * from './chequeCommands';
export * from './chequeQueries';
export * from './dueCheques';
