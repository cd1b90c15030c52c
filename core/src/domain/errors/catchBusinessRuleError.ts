import { BusinessRuleError } from './errorClasses';

/** Returns a `BusinessRuleError` instead of throwing it, for a calculation on input that the user is still editing. */
export function catchBusinessRuleError<Result>(calculate: () => Result): Result | BusinessRuleError {
  try {
    return calculate();
  } catch (error) {
    if (error instanceof BusinessRuleError) return error;
    throw error;
  }
}
