export * from './cashCount';
export * from './shiftDocuments';
export * from './shiftReport';
export * from './shiftFigure';
