export const currencies = {};
