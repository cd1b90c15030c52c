import { BusinessRuleError, type MoneyAccount, type MoneyAccountType } from '../../domain';
import {
  findMasterRecord,
  getCurrentDevice,
  requireCashierShift,
  requirePermission,
  type ServiceContext,
} from '../framework';

export interface MoneyAccountOptions {
  /** Defaults to this device's cash register and the banks. */
  types?: readonly MoneyAccountType[];
  /** Accepts the cash registers of other devices too, for a transfer between registers. */
  includesOtherDevices?: boolean;
  /** The path of the input field at which a refusal is shown. */
  field?: string;
}

/** The account `accountId`, if the user may move money in it on this device. */
export async function resolveMoneyAccount(
  context: ServiceContext,
  accountId: string | null,
  { types = ['cashRegister', 'bank'], includesOtherDevices, field = 'accountId' }: MoneyAccountOptions = {},
): Promise<MoneyAccount> {
  const account = await findMasterRecord(context.db, 'moneyAccount', accountId ?? '');
  if (!account || account.isDeleted || !types.includes(account.type))
    throw new BusinessRuleError('moneyAccountRequired', {}, field);
  if (account.type === 'ownerBox') requirePermission(context.user, 'ownerBox.access');
  if (account.type === 'cashRegister') {
    const { cashRegisterId } = await getCurrentDevice(context);
    if (![cashRegisterId, context.correction?.cashRegisterId].includes(account.id) && !includesOtherDevices)
      throw new BusinessRuleError('cashRegisterOfAnotherDevice', {}, field);
    await requireCashierShift(context);
  }
  return account;
}
