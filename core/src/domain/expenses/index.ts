export * from './expenseDocuments';
export * from './recurrence';
