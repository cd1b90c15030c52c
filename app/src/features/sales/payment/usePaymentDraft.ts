import type { BusinessRuleError, Currency, MoneyAccount, PaymentMethod, Settlement } from '@retail/core/domain';
import {
  findRemainderTender,
  previewSettlement,
  selectSplitTenders,
  type AmountPayable,
  type Tender,
} from '@retail/core/domain/sales';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useSessionState } from '../../../hooks/useSession';

export const PAYMENT_MODES = ['cash', 'bank', 'credit', 'split'] as const;

interface PaymentChoices {
  mode: (typeof PAYMENT_MODES)[number];
  /** The currency of a payment that is all cash or all card. */
  currency: string;
  changeCurrency: string;
  bankAccountId: string | null;
  /** In a split payment, the tender that the keypad edits. */
  selectedKey: string;
}

export interface PaymentDraft extends PaymentChoices {
  payable: AmountPayable;
  currencies: Currency[];
  bankAccounts: MoneyAccount[];
  /** The tender that the keypad edits. */
  activeTender: Tender;
  /** Every tender that a split payment offers. */
  splitTenders: Tender[];
  /** The one of `splitTenders` that takes whatever the others leave. */
  remainderTender: Tender | undefined;
  /** The tenders that would be posted. */
  tenders: Tender[];
  settlement: Settlement | BusinessRuleError;
  updateChoices: (changes: Partial<PaymentChoices>) => void;
  editAmountText: (edit: (text: string) => string) => void;
  /** Sets a whole amount, which the next key replaces. */
  presetAmountText: (text: string) => void;
}

export function getTenderKey({ method, accountId, currency }: Tender): string {
  return `${method}:${accountId}:${currency.id}`;
}

function createTender(method: PaymentMethod, currency: Currency, accountId = ''): Tender {
  return { method, accountId, currency, amountText: '' };
}

/** The state of the payment screen. It uses the exchange rates of the moment at which the screen opened. */
export function usePaymentDraft(payable: AmountPayable, hasCustomer: boolean): PaymentDraft {
  const sessionState = useSessionState();
  const [currencies] = useState(() => sessionState.currencies.filter(({ isDeleted }) => !isDeleted));
  const bankAccounts = sessionState.moneyAccounts.filter(({ type }) => type === 'bank');
  const getCurrency = (code: string): Currency => currencies.find(({ id }) => id === code) ?? payable.currency;
  const listCurrencies = (codes: string[]): Currency[] => uniq([payable.currency.id, ...codes].map(getCurrency));

  const cashTenders = listCurrencies(currencies.map(({ id }) => id)).map((currency) => createTender('cash', currency));
  const bankTenders = bankAccounts.flatMap((account) =>
    listCurrencies([account.defaultCurrency]).map((currency) => createTender('bank', currency, account.id)),
  );
  const creditTender = createTender('credit', payable.currency);

  const [choices, setChoices] = useState<PaymentChoices>({
    mode: 'cash',
    currency: payable.currency.id,
    changeCurrency: payable.currency.id,
    bankAccountId: null,
    selectedKey: getTenderKey(createTender('cash', payable.currency)),
  });
  const { mode } = choices;
  const bankAccountId = choices.bankAccountId ?? bankAccounts[0]?.id ?? null;

  // Each mode keeps its own amounts, so cash that was typed in one does not appear in another.
  const [amounts, setAmounts] = useState<Record<string, { text: string; isPreset: boolean }>>({});
  const getTextKey = (tender: Tender): string => `${mode}:${getTenderKey(tender)}`;
  const fillTender = (tender: Tender): Tender => ({
    ...tender,
    amountText: amounts[getTextKey(tender)]?.text ?? '',
    changeCurrency: getCurrency(choices.changeCurrency),
  });

  const splitTenders = [...cashTenders, ...bankTenders, creditTender].map(fillTender);
  const findSplitTender = (key: string): Tender | undefined =>
    splitTenders.find((tender) => getTenderKey(tender) === key);
  const tenderByMode = {
    cash: createTender('cash', getCurrency(choices.currency)),
    bank: createTender('bank', getCurrency(choices.currency), bankAccountId ?? ''),
    credit: creditTender,
    split: findSplitTender(choices.selectedKey) ?? creditTender,
  };
  const activeTender = fillTender(tenderByMode[mode]);
  const remainderTender = findRemainderTender(splitTenders, findSplitTender(choices.selectedKey), hasCustomer);
  const tenders = mode === 'split' ? selectSplitTenders(payable, splitTenders, remainderTender) : [activeTender];

  function updateAmountText(update: (text: string) => string, isPreset: boolean): void {
    const key = getTextKey(activeTender);
    setAmounts((current) => {
      const typedText = current[key]?.isPreset === false ? current[key].text : '';
      return { ...current, [key]: { text: update(typedText), isPreset } };
    });
  }

  return {
    ...choices,
    bankAccountId,
    payable,
    currencies,
    bankAccounts,
    activeTender,
    splitTenders,
    remainderTender,
    tenders,
    settlement: previewSettlement(payable, tenders),
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    editAmountText: (edit) => updateAmountText(edit, false),
    presetAmountText: (text) => updateAmountText(() => text, true),
  };
}
