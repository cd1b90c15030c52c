import { toMajorUnits } from '@retail/core/domain';
import type { MoneyDirection } from '@retail/core/domain/debts';
import {
  postPayment,
  postReceipt,
  previewVoucher,
  VOUCHER_METHODS,
  type VoucherDraft,
  type VoucherInput,
} from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Figure } from '../../../components/Figure';
import { AmountField, CurrencyField } from '../../../components/form/AmountField';
import { ChipField } from '../../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { MoneyAccountField } from '../../../components/form/MoneyAccountField';
import { TextField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useValueChange } from '../../../hooks/useValueChange';
import { useFormat } from '../../../i18n/useFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { BusinessDateField } from '../../accounts/forms/BusinessDateField';
import { ChequeFields } from '../../cheques/ChequeFields';
import { AmountRow } from '../../invoices/AmountRow';
import { PartyField } from '../../parties/PartyField';
import { usePostingPrint } from '../../printing/useReceiptJob';
import { DocumentRateFields } from '../DocumentRateFields';
import { useBalanceFormat } from '../useBalanceFormat';
import { useOnlyBankAccountId } from '../useOnlyBankAccountId';
import { OpenItemsField } from './OpenItemsField';
import { SettlementAmounts } from './SettlementAmounts';

interface VoucherFormProps {
  title: string;
  direction: MoneyDirection;
  draft: VoucherDraft;
}

export function VoucherForm({ title, direction, draft }: VoucherFormProps): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const navigation = useAppNavigation();
  const { getCurrency } = useFormat();
  const printPosting = usePostingPrint();
  const formatBalance = useBalanceFormat();
  const { form, control, submitForm, isPending } = useCommandForm(direction === 'in' ? postReceipt : postPayment, {
    defaultValues: { id: useNewId(), accountId: useOnlyBankAccountId(), ...draft },
    onSuccess(voucher) {
      navigation.replace('DocumentDetail', { documentId: voucher.id });
      printPosting(voucher);
    },
  });
  // `useWatch` types every value as optional, although the default values are complete.
  const values = useWatch({ control }) as VoucherInput;
  const { method, currency, debtCurrency, settledAmount } = values;
  const previewRequest = { ...values, direction, debtCurrency: debtCurrency ?? '' };
  const { data: preview } = useServiceQuery(previewVoucher, previewRequest, { keepsPreviousData: true });
  useValueChange(
    form,
    (next) => next.debtCurrency,
    (next) => form.setValue('currency', next.debtCurrency),
  );
  useValueChange(
    form,
    (next) => next.currency,
    () => form.setValue('settledAmount', ''),
  );

  function enterAmount(minorUnits: number): void {
    form.setValue('amount', toMajorUnits(minorUnits, getCurrency(currency ?? undefined)), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const footer = (
    <>
      {preview?.settlement && (
        <AmountRow label={t('voucher.balanceAfter')} value={formatBalance(preview.balanceAfter, preview.currency)} />
      )}
      <Button label={t('common:save')} onPress={submitForm} isPending={isPending} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <PartyField control={control} name="partyId" label={t(`voucher.party.${direction}`)} />
      <CurrencyField control={control} name="debtCurrency" label={t('voucher.debtCurrency')} />
      {preview && (
        <Row justify="space-between" wrap>
          <Figure
            variant="title"
            label={t('voucher.balance')}
            value={formatBalance(preview.balance, preview.currency)}
          />
          {preview.amountDue > 0 && (
            <Chip label={t('voucher.wholeBalance')} onPress={() => enterAmount(preview.amountDue)} />
          )}
        </Row>
      )}
      <AmountField
        control={control}
        name="amount"
        label={t('common:amount')}
        currency={currency}
        autoFocus={draft.amount === ''}
      />
      <CurrencyField control={control} name="currency" label={t('voucher.currency')} />
      {currency !== debtCurrency && (
        <AmountField
          control={control}
          name="settledAmount"
          label={t('voucher.settledAmount')}
          hint={t('voucher.settledAmountHint')}
          currency={debtCurrency}
        />
      )}
      {preview?.settlement && (
        <SettlementAmounts
          settlement={preview.settlement}
          isConverted={currency !== preview.currency && !settledAmount}
        />
      )}
      <ChipField
        control={control}
        name="method"
        label={t('voucher.method')}
        options={VOUCHER_METHODS.map((value) => ({ value, label: t(`voucher.methods.${value}`) }))}
      />
      {method === 'bank' && (
        <MoneyAccountField control={control} name="accountId" label={t('voucher.bankAccount')} types={['bank']} />
      )}
      {method === 'cheque' && <ChequeFields control={control} direction={direction} />}
      {preview && preview.openItems.length > 1 && <OpenItemsField control={control} preview={preview} />}
      <CollapsibleFields isInitiallyExpanded={!!draft.businessDate}>
        <AmountField
          control={control}
          name="discount"
          label={t('voucher.discount')}
          hint={t('voucher.discountHint')}
          currency={debtCurrency}
        />
        <DocumentRateFields form={form} />
        <BusinessDateField control={control} />
        <TextField control={control} name="note" label={t('common:note')} />
      </CollapsibleFields>
    </Screen>
  );
}
