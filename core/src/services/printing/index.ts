export * from './printingAdapters';
