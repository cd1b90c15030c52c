import { BusinessRuleError, getToday, type IsoDate } from '../../domain';
import { isChequeInHand } from '../../domain/cheques';
import type { PartyAmount, Voucher } from '../../domain/debts';
import { requirePermission, type ServiceContext } from '../framework';
import { checkEventDate, loadChequeState } from './chequeState';

/** The tender of a payment voucher that endorses the received cheque `endorsedChequeId`, for its whole amount. */
export async function resolveEndorsement(
  { db, user, platform }: ServiceContext,
  { endorsedChequeId, businessDate }: { endorsedChequeId: string | null; businessDate: IsoDate | null },
  money: PartyAmount,
): Promise<Voucher['tender']> {
  requirePermission(user, 'cheques.manage');
  if (endorsedChequeId === null) throw new BusinessRuleError('required', {}, 'endorsedChequeId');
  const state = await loadChequeState(db, endorsedChequeId);
  const { cheque } = state;
  if (!isChequeInHand(cheque, state.status)) throw new BusinessRuleError('chequeNotInHand', {}, 'endorsedChequeId');
  if (money.currency !== cheque.currency || money.amount !== cheque.amount)
    throw new BusinessRuleError('endorsedAmountDiffers', {}, 'endorsedChequeId');
  checkEventDate(state, businessDate ?? getToday(platform.clock));
  return { method: 'cheque', cheque, endorsedCheque: cheque };
}
