export * from './cellText';
export * from './csvWriter';
export * from './reportLabels';
export * from './reportFormats';
export * from './reportWriter';
export * from './xlsxWriter';
