export { assignInternalBarcodes } from './internalBarcodes';
export * from './labelCandidates';
export * from './labelJobs';
export type { PrintSource } from './printableDocuments';
export type { PrintContext } from './printContext';
export * from './printerSettings';
export * from './printingAdapters';
export * from './receiptJobs';
export * from './tablePdfs';
