export const fiscalYears = {};
