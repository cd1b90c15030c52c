import { type BusinessRuleError, type Currency, type MoneyAccount, type Settlement } from '@retail/core/domain';
import {
  findRemainderTender,
  previewSettlement,
  selectSplitTenders,
  type AmountPayable,
  type CheckoutTerms,
  type Tender,
} from '@retail/core/domain/sales';
import { uniq, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useBankAccounts } from '../../../hooks/useBankAccounts';
import {
  buildInitialAmounts,
  buildInitialChoices,
  createTender,
  getAmountKey,
  getTenderKey,
  type PaymentChoices,
} from './paymentChoices';

export interface PaymentDraft extends PaymentChoices {
  payable: AmountPayable;
  currencies: Currency[];
  bankAccounts: MoneyAccount[];
  /** The tender that the keypad edits. */
  activeTender: Tender;
  /** Every tender that a split payment offers. */
  splitTenders: Tender[];
  /** The one of `splitTenders` that pays the total less the other tenders. */
  remainderTender: Tender | undefined;
  /** The tenders that would be posted. */
  tenders: Tender[];
  settlement: Settlement | BusinessRuleError;
  updateChoices: (changes: Partial<PaymentChoices>) => void;
  editAmountText: (edit: (text: string) => string) => void;
  /** Sets the active tender's amount. The next `editAmountText` starts from empty text instead of appending. */
  presetAmountText: (text: string) => void;
}

/** The state of the payment screen. */
export function usePaymentDraft(
  { payable, currencies, originalTenders }: CheckoutTerms,
  hasCustomer: boolean,
): PaymentDraft {
  const bankAccounts = useBankAccounts();
  const getCurrency = (code: string): Currency => currencies.find(({ id }) => id === code) ?? payable.currency;
  const listCurrencies = (codes: string[]): Currency[] => uniq([payable.currency.id, ...codes].map(getCurrency));

  const cashTenders = listCurrencies(currencies.map(({ id }) => id)).map((currency) => createTender('cash', currency));
  const bankTenders = bankAccounts.flatMap((account) =>
    listCurrencies([account.defaultCurrency]).map((currency) => createTender('bank', currency, account.id)),
  );
  const creditTender = createTender('credit', payable.currency);

  const [choices, setChoices] = useState(() => buildInitialChoices(payable, originalTenders));
  const { mode } = choices;
  const bankAccountId = choices.bankAccountId ?? bankAccounts[0]?.id ?? null;

  // Keyed by mode and tender, so an amount typed in cash mode does not appear in split mode.
  const [amounts, setAmounts] = useState(() => buildInitialAmounts(originalTenders));
  const fillTender = (tender: Tender): Tender => ({
    ...tender,
    amountText: amounts[getAmountKey(mode, tender)]?.text ?? '',
    changeCurrency: getCurrency(choices.changeCurrency),
  });

  const splitTenders = uniqBy([...cashTenders, ...bankTenders, creditTender, ...originalTenders], getTenderKey).map(
    fillTender,
  );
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
    const key = getAmountKey(mode, activeTender);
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
