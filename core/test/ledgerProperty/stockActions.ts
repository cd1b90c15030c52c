export const stockActions = [];
