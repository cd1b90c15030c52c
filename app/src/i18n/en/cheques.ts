export const cheques = {};
