export const licensing = {};
