export * from './catchBusinessRuleError';
export type { B2bErrorCode } from './codes/b2b';
export type { SpreadsheetsErrorCode } from './codes/spreadsheets';
export * from './errorClasses';
export * from './errorCode';
export * from './refusalFigure';
