export const expenseDocumentSchemas = [] as const;

export const expenseDocumentEffects = {};
