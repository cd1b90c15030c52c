export const accountDocumentSchemas = [] as const;

export const accountDocumentEffects = {};
