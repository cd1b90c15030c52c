export * from './cellText';
export * from './csvWriter';
export * from './periodText';
export * from './reportFormats';
export * from './reportWriter';
export * from './xlsx/dateSerials';
export * from './xlsx/WorkbookWriter';
