export const debtActions = [];
