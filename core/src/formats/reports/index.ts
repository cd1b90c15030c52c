export * from './cellText';
export * from './reportLabels';
export * from './reportFormats';
export * from './reportWriter';
