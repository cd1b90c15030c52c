import type { ErrorCode, QuestionCode } from './errorCode';
import type { RefusalFigure } from './refusalFigure';

/** Values for the translated message. Amounts and quantities are already formatted. */
export type ErrorParameters = Record<string, string | number>;

/** An expected refusal. `field` is the dotted path of the input that caused it, such as `lines.0.quantity`. */
export class BusinessRuleError extends Error {
  override name = 'BusinessRuleError';

  constructor(
    readonly code: ErrorCode,
    readonly parameters: ErrorParameters = {},
    readonly field?: string,
  ) {
    super(`Business rule violated: code=${code}, parameters=${JSON.stringify(parameters)}, field=${field ?? 'none'}`);
  }
}

/** A refusal that someone can override. `figures` show them what that would change. */
export abstract class OverridableError extends BusinessRuleError {
  constructor(
    code: ErrorCode,
    parameters: ErrorParameters = {},
    readonly figures: RefusalFigure[] = [],
  ) {
    super(code, parameters);
  }
}

/** The command succeeds when it is repeated with the user's own confirmation of `code`. */
export class ConfirmationRequiredError extends OverridableError {
  override name = 'ConfirmationRequiredError';
}

/** The command succeeds when it is repeated with the user's `answer`, yes or no, on which its result depends. */
export class AnswerRequiredError extends ConfirmationRequiredError {
  override name = 'AnswerRequiredError';

  constructor(
    override readonly code: QuestionCode,
    parameters: ErrorParameters,
    readonly usualAnswer: boolean,
    figures: RefusalFigure[] = [],
  ) {
    super(code, parameters, figures);
  }
}

/** The command succeeds when it is repeated with a manager's approval of `code`. */
export class ApprovalRequiredError extends OverridableError {
  override name = 'ApprovalRequiredError';
}

export interface InputIssue {
  field: string;
  /** An `ErrorCode` when the schema names one, and zod's own message otherwise. */
  code: string;
}

/** The input does not match the command's schema. */
export class InputValidationError extends Error {
  override name = 'InputValidationError';

  constructor(readonly issues: InputIssue[]) {
    super(`Invalid input: issues=${JSON.stringify(issues)}`);
  }
}
