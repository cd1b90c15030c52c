import { previewAmount, toMajorUnits, type Party } from '@retail/core/domain';
import type { MoneyDirection } from '@retail/core/domain/debts';
import {
  changeDebtCurrency,
  getVoucherDraft,
  previewVoucher,
  type VoucherInput,
  type VoucherPreview,
} from '@retail/core/services/debts';
import type { UseFormReturn } from 'react-hook-form';
import { useFormat } from '../../hooks/format/useFormat';
import { useDialogs } from '../../hooks/useDialogs';
import { useSession } from '../../hooks/useSession';

export interface VoucherCurrencyActions {
  selectParty: (party: Party | null) => void;
  selectDebtCurrency: (debtCurrency: string) => void;
  selectPaymentCurrency: (currency: string) => void;
}

/** The choices on a voucher that affect its two currencies. Only `selectPaymentCurrency` changes an entered amount's. */
export function useVoucherCurrencies(
  form: UseFormReturn<VoucherInput>,
  direction: MoneyDirection,
  preview: VoucherPreview | undefined,
): VoucherCurrencyActions {
  const session = useSession();
  const { showError } = useDialogs();
  const { getCurrency } = useFormat();

  function selectDebtCurrency(debtCurrency: string): void {
    form.setValues(changeDebtCurrency(form.getValues(), debtCurrency));
  }

  function selectParty(party: Party | null): void {
    if (!party) return;
    form.setValue('chosenItemIds', []);
    getVoucherDraft(session, { direction, partyId: party.id }).then(
      ({ debtCurrency }) => selectDebtCurrency(debtCurrency ?? party.currency),
      showError,
    );
  }

  /** An amount that is the whole balance, or the total of the chosen invoices, stays so in the new currency. */
  function selectPaymentCurrency(currency: string): void {
    const values = form.getValues();
    if (currency === values.currency) return;
    const amount = previewAmount(values.amount, getCurrency(values.currency ?? undefined));
    const wholeAmountName = (['chosenAmount', 'amountDue'] as const).find(
      (name) => amount && preview?.[name] === amount,
    );
    form.setValue('settledAmount', '');
    form.setValue('currency', currency, { shouldDirty: true });
    if (!preview || !wholeAmountName) return;
    form.setValue('amount', '');
    const request = { ...values, direction, debtCurrency: preview.currency, currency, exchangeRate: null };
    previewVoucher(session, request).then(
      (converted) => form.setValue('amount', toMajorUnits(converted[wholeAmountName], getCurrency(currency))),
      showError,
    );
  }

  return { selectParty, selectDebtCurrency, selectPaymentCurrency };
}
