export const periodActions = [];
