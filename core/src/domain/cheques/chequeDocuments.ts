export const chequeDocumentSchemas = [] as const;

export const chequeDocumentEffects = {};
