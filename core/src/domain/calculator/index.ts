export * from './calculatorState';
export * from './evaluateExpression';
