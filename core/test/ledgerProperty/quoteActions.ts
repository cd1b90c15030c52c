export const quoteActions = [];
