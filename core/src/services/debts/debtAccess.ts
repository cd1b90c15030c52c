import type { AccessRule, Party } from '../../domain';

export const VOUCHER_PERMISSIONS = { in: 'debts.collect', out: 'debts.pay' } as const;

export const VIEW_DEBTS: AccessRule = ['debts.collect', 'debts.pay', 'reports.view'];
export const VIEW_PAYABLES: AccessRule = ['debts.pay', 'reports.view'];

/** A supplier's statement lists purchases, which `debts.collect` alone does not permit a user to see. */
export function getStatementAccessRule({ type }: Pick<Party, 'type'>): AccessRule {
  return type === 'customer' ? VIEW_DEBTS : VIEW_PAYABLES;
}
