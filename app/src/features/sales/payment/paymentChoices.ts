import type { Currency, PaymentMethod } from '@retail/core/domain';
import type { AmountPayable, Tender } from '@retail/core/domain/sales';

export const PAYMENT_MODES = ['cash', 'bank', 'credit', 'split'] as const;

export interface PaymentChoices {
  mode: (typeof PAYMENT_MODES)[number];
  /** The currency of a payment that is all cash or all card. */
  currency: string;
  changeCurrency: string;
  bankAccountId: string | null;
  /** In a split payment, the tender that the keypad edits. */
  selectedKey: string;
}

export function getTenderKey({ method, accountId, currency }: Tender): string {
  return `${method}:${accountId}:${currency.id}`;
}

export function createTender(method: PaymentMethod, currency: Currency, accountId = ''): Tender {
  return { method, accountId, currency, amountText: '' };
}

export function getAmountKey(mode: PaymentChoices['mode'], tender: Tender): string {
  return `${mode}:${getTenderKey(tender)}`;
}

/** `originalTenders` are those of the sale being corrected. Without any, the choice is exact cash. */
export function buildInitialChoices(payable: AmountPayable, originalTenders: readonly Tender[]): PaymentChoices {
  const lastTender = originalTenders.at(-1) ?? createTender('cash', payable.currency);
  return {
    mode: originalTenders.length > 1 ? 'split' : lastTender.method,
    currency: lastTender.currency.id,
    changeCurrency: (lastTender.changeCurrency ?? payable.currency).id,
    bankAccountId: lastTender.accountId || null,
    selectedKey: getTenderKey(lastTender),
  };
}

export function buildInitialAmounts(
  originalTenders: readonly Tender[],
): Record<string, { text: string; isPreset: boolean }> {
  return Object.fromEntries(
    originalTenders.map((tender) => [
      getAmountKey(originalTenders.length > 1 ? 'split' : tender.method, tender),
      { text: tender.amountText, isPreset: true },
    ]),
  );
}
