import { getPartyAccount, VOUCHER_DIRECTIONS, type DebtSettlement, type Voucher } from '../debts';
import { BusinessRuleError } from '../errors';
import type { MoneyAccountType, PartyType } from '../masterData';
import { chequeSchema, type Cheque, type ChequeEventType, type OpeningCheque } from './chequeDocuments';

/** A document that can record a cheque. */
export type ChequeSource = Voucher | OpeningCheque;
export const CHEQUE_SOURCE_TYPES = ['receipt', 'payment', 'openingCheque'] as const;

export type ChequeStatus = 'held' | 'deposited' | 'endorsed' | 'cleared' | 'bounced' | 'voided';

export function toCheque(source: ChequeSource): Cheque {
  if (source.type === 'openingCheque') return chequeSchema.parse({ ...source, ...source.cheque });
  if (source.tender.method !== 'cheque' || source.tender.endorsedCheque)
    throw new BusinessRuleError('recordNotFound', { id: source.id });
  return chequeSchema.parse({ ...source, ...source.tender.cheque, direction: VOUCHER_DIRECTIONS[source.type] });
}

/** The order of `eventTypes` is ignored, since an offline device can post a deposit after the clearance. */
export function getChequeStatus(isVoided: boolean, eventTypes: readonly string[]): ChequeStatus {
  if (isVoided) return 'voided';
  if (eventTypes.includes('chequeClearance')) return 'cleared';
  if (eventTypes.includes('chequeBounce')) return 'bounced';
  if (eventTypes.includes('payment')) return 'endorsed';
  return eventTypes.includes('chequeDeposit') ? 'deposited' : 'held';
}

export function isChequeOutstanding(status: ChequeStatus): boolean {
  return status === 'held' || status === 'deposited';
}

/** True for a received cheque that the shop can still deposit or endorse. */
export function isChequeInHand({ direction }: Cheque, status: ChequeStatus): boolean {
  return status === 'held' && direction === 'in';
}

/** The `deduplicationKey` of a cheque's clearance, bounce and endorsement, so that only the earliest is effective. */
export function getChequeOutcomeKey(chequeId: string): string {
  return `chequeOutcome:${chequeId}`;
}

export function listNextEventTypes(cheque: Cheque, status: ChequeStatus): ChequeEventType[] {
  if (status === 'endorsed') return ['chequeBounce'];
  if (!isChequeOutstanding(status)) return [];
  const outcomeTypes: ChequeEventType[] = ['chequeClearance', 'chequeBounce'];
  return isChequeInHand(cheque, status) ? ['chequeDeposit', ...outcomeTypes] : outcomeTypes;
}

/** A received cheque can also be cashed at the bank's counter. */
export function listEventAccountTypes({ direction }: Cheque, type: ChequeEventType): MoneyAccountType[] {
  return type === 'chequeClearance' && direction === 'in' ? ['bank', 'cashRegister'] : ['bank'];
}

/**
 * The settlement that a bounce reverses. An opening cheque settled no open item, so its whole amount counts as an
 * advance, and a bounce creates an open item with the cheque's ID.
 */
export function getChequeSettlement(source: ChequeSource, partyType: PartyType): DebtSettlement {
  if (source.type !== 'openingCheque') return source.settlement;
  const { currency, amount, baseAmount, direction } = source;
  const advance = { account: getPartyAccount(partyType, direction), amount, baseAmount };
  return { currency, amount, advance, allocations: [], discount: 0, baseDiscount: 0, baseExchangeLoss: 0 };
}
