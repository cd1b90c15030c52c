export * from './chequeCommands';
export * from './chequeQueries';
export type { ChequeState } from './chequeState';
export * from './dueCheques';
