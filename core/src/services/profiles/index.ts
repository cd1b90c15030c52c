export * from './businesses';
export * from './letterhead';
