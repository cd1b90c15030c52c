export * from './cellText';
export * from './reportLabels';
