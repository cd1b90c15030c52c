export const chequeActions = [];
