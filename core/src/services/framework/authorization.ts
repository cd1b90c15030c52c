import { isEqual } from 'es-toolkit';
import {
  AnswerRequiredError,
  ApprovalRequiredError,
  BusinessRuleError,
  ConfirmationRequiredError,
  hasPermission,
  type AccessRule,
  type ErrorCode,
  type ErrorParameters,
  type QuestionCode,
  type RefusalFigure,
  type User,
} from '../../domain';
import type { Approval, CommandContext } from './context';

export function requirePermission(user: User, rule: AccessRule): void {
  if (!user.isActive || !hasPermission(user, rule)) throw new BusinessRuleError('permissionDenied');
}

function findApprovals(context: CommandContext, code: ErrorCode, parameters: ErrorParameters): Approval[] {
  return context.approvals.filter((approval) => approval.code === code && isEqual(approval.parameters, parameters));
}

/** Throws unless `context.approvals` confirms this warning. The UI then asks the user and repeats the command. */
export function requireConfirmation(
  context: CommandContext,
  code: ErrorCode,
  parameters: ErrorParameters = {},
  figures: RefusalFigure[] = [],
): void {
  if (findApprovals(context, code, parameters).length === 0)
    throw new ConfirmationRequiredError(code, parameters, figures);
}

/** Returns the user's answer to a yes-or-no question. Without one it throws, and the UI asks and repeats the command. */
export function requireAnswer(
  context: CommandContext,
  code: QuestionCode,
  parameters: ErrorParameters,
  usualAnswer: boolean,
  figures: RefusalFigure[] = [],
): boolean {
  const [approval] = findApprovals(context, code, parameters);
  if (!approval) throw new AnswerRequiredError(code, parameters, usualAnswer, figures);
  return approval.answer ?? usualAnswer;
}

/**
 * Throws unless a manager has approved this override, which is then audited, and returns that manager. The UI shows a
 * manager a warning, asks anyone else for a manager's PIN, and repeats the command.
 */
export function requireApproval(
  context: CommandContext,
  code: ErrorCode,
  parameters: ErrorParameters = {},
  figures: RefusalFigure[] = [],
): User {
  const approval = findApprovals(context, code, parameters).find(({ user }) =>
    hasPermission(user, 'overrides.approve'),
  );
  if (!approval) throw new ApprovalRequiredError(code, parameters, figures);
  context.unauditedApprovals.add(approval);
  return approval.user;
}
