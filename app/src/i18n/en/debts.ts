export const debts = {};
