import type { PaymentMethod } from '@retail/core/domain';
import { calculateLastPayment, getPaymentCurrency, type DraftPayment } from '@retail/core/domain/purchases';
import { createBankAccount } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { AmountField } from '../../components/form/AmountField';
import { ChipField, SelectField } from '../../components/form/ChoiceFields';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useFormat } from '../../hooks/format/useFormat';
import { useBankAccounts } from '../../hooks/useBankAccounts';
import { usePermission, useSessionState } from '../../hooks/useSession';
import { NewBankAccountForm } from '../accounts';
import type { PurchaseEditor } from './usePurchaseEditor';
import type { DraftFields } from './useSheetForm';

interface PaymentPartFieldsProps {
  form: UseFormReturn<DraftFields>;
  editor: PurchaseEditor;
  payment: DraftPayment;
  index: number;
  onRemove: () => void;
}

/** One of `draft.payments`. The last one has no amount field: it pays the total less the other payments. */
export function PaymentPartFields({ form, editor, payment, index, onRemove }: PaymentPartFieldsProps): ReactElement {
  const { t } = useTranslation('purchases');
  const { formatAmount, getCurrencySymbol } = useFormat();
  const { currencies } = useSessionState();
  const canCreateBankAccount = usePermission(createBankAccount.permission);
  const { control } = form;
  const { draft, pricing, totals } = editor;
  const isLast = index === draft.payments.length - 1;
  const currency = getPaymentCurrency(payment, pricing).id;
  const methods: PaymentMethod[] = isLast ? ['cash', 'bank', 'credit'] : ['cash', 'bank'];
  const bankOptions = useBankAccounts().map(({ id, name }) => ({ value: id, label: name }));
  // A blank `payment.currency` means the draft's currency, and follows it when that changes.
  const currencyOptions = currencies
    .filter(({ isDeleted }) => !isDeleted)
    .map(({ id }) => ({
      value: id === draft.currency && payment.currency !== id ? '' : id,
      label: getCurrencySymbol(id),
    }));
  const lastAmount = calculateLastPayment(draft, pricing, totals?.total ?? 0);

  return (
    <Card>
      <Column gap="sm">
        {draft.payments.length > 1 && (
          <Row align="flex-end">
            <Column grow>
              <ChipField
                control={control}
                name={`payments.${index}.method`}
                label={t(isLast ? 'payment.rest' : 'payment.part')}
                options={methods.map((value) => ({ value, label: t(`payment.modes.${value}`) }))}
              />
            </Column>
            {!isLast && (
              <IconButton icon="close" color="secondaryText" label={t('payment.removePart')} onPress={onRemove} />
            )}
          </Row>
        )}
        {payment.method === 'bank' && (
          <SelectField
            control={control}
            name={`payments.${index}.accountId`}
            label={t('payment.bankAccount')}
            hint={bankOptions.length === 0 ? t('payment.noBankAccount') : undefined}
            options={bankOptions}
          />
        )}
        {payment.method === 'bank' && bankOptions.length === 0 && canCreateBankAccount && (
          <NewBankAccountForm
            onCreated={({ id }) => form.setValue(`payments.${index}.accountId`, id, { shouldValidate: true })}
          />
        )}
        {payment.method !== 'credit' && currencyOptions.length > 1 && (
          <ChipField
            control={control}
            name={`payments.${index}.currency`}
            label={t('payment.currency')}
            options={currencyOptions}
          />
        )}
        {isLast ? (
          <Figure
            label={t(`payment.lastAmounts.${payment.method}`)}
            value={formatAmount(lastAmount, currency)}
            unit={getCurrencySymbol(currency)}
            variant="headline"
            color={lastAmount < 0 ? 'error' : 'primary'}
          />
        ) : (
          <AmountField
            control={control}
            name={`payments.${index}.amount`}
            label={t('payment.amount')}
            currency={currency}
          />
        )}
      </Column>
    </Card>
  );
}
