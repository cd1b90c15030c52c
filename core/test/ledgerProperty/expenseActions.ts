export const expenseActions = [];
