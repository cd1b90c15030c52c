export const b2b = {};
