export * from './exportTable';
export { IMPORT_NOTICES, type ChangeSummary } from './importer';
export { IMPORT_PERMISSIONS, previewImport, type ImportPreview } from './previewImport';
export * from './runImport';
