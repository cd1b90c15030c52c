export const debtDocumentSchemas = [] as const;

export const debtDocumentEffects = {};
