import { isolateLeftToRight } from '@retail/common/text';
import type { DocumentFacts, EnteredDiscount, PaymentAccount } from '@retail/core/domain/corrections';
import { isolateUserText } from '@retail/core/formats/userText';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useSessionState } from '../../hooks/useSession';
import { useMoneyText } from './useMoneyText';

type FactFormatters = { [Field in keyof DocumentFacts]: (value: NonNullable<DocumentFacts[Field]>) => string };

/** Returns the function that writes one of a document's facts as text. An absent value is a dash. */
export function useFactText(): <Field extends keyof DocumentFacts>(
  field: Field,
  value: DocumentFacts[Field],
) => string {
  const { t } = useTranslation('corrections', { keyPrefix: 'changes' });
  const { formatDate, getAccountName, getCurrencySymbol, getWarehouseName } = useFormat();
  const { formatMoney } = useMoneyText();
  const formatRate = useRateFormat();
  const { baseCurrency, device, moneyAccounts, warehouses } = useSessionState();

  function getPaymentName({ account, subledgerId }: PaymentAccount): string {
    if (account === 'receivable' || account === 'payable') return t('credit');
    if (account === 'chequesReceivable' || account === 'chequesPayable') return t('fields.cheque');
    const moneyAccount = moneyAccounts.find(({ id }) => id === subledgerId);
    if (subledgerId === device.cashRegisterId) return t('cash');
    return moneyAccount ? getAccountName(moneyAccount) : t('deletedRecord');
  }

  function formatPayment(payment: PaymentAccount): string {
    const name = getPaymentName(payment);
    return payment.currency === baseCurrency.id ? name : `${name} ${getCurrencySymbol(payment.currency)}`;
  }

  function formatWarehouse(warehouseId: string): string {
    const warehouse = warehouses.find(({ id }) => id === warehouseId);
    return warehouse ? getWarehouseName(warehouse) : t('deletedRecord');
  }

  const formatters: FactFormatters = {
    businessDate: formatDate,
    partyName: isolateUserText,
    categoryName: isolateUserText,
    warehouseIds: (ids) => ids.map(formatWarehouse).join(' · '),
    externalNumber: isolateUserText,
    cheque: ({ number, dueDate }) => `${isolateLeftToRight(number)} · ${formatDate(dueDate)}`,
    exchangeRate: (rate) => formatRate(rate.currency, rate),
    discount: (discount: EnteredDiscount) =>
      'percent' in discount ? isolateLeftToRight(`${discount.percent}%`) : formatMoney(discount),
    freight: formatMoney,
    vat: formatMoney,
    paymentAccounts: (payments) => uniq(payments.map(formatPayment)).join(' · '),
    dueDate: formatDate,
    note: isolateUserText,
    total: formatMoney,
  };
  return (field, value) => (value !== null && formatters[field](value)) || '—';
}
