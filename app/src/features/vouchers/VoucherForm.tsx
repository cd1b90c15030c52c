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
import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { BusinessDateField } from '../../components/form/BusinessDateField';
import { ChipField } from '../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { MoneyAccountField } from '../../components/form/MoneyAccountField';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/format/useFormat';
import { useOnlyBankAccountId } from '../../hooks/useBankAccounts';
import { useCorrectionQuery } from '../../hooks/useCorrectionQuery';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ChequeFields, EndorsedChequeField } from '../cheques';
import { usePostingCommand } from '../corrections';
import { DocumentRateFields } from '../currencies';
import { useBalanceFormat } from '../debts';
import { PartyField } from '../partyPicker';
import { usePostingPrint } from '../printing';
import { DebtCurrencyField } from './DebtCurrencyField';
import { OpenItemsField } from './OpenItemsField';
import { SettlementAmounts } from './SettlementAmounts';
import { useVoucherCurrencies } from './useVoucherCurrencies';
import { VoucherAmountFields } from './VoucherAmountFields';
import { VoucherBalance } from './VoucherBalance';

interface VoucherFormProps {
  title: string;
  direction: MoneyDirection;
  draft: VoucherDraft;
}

export function VoucherForm({ title, direction, draft }: VoucherFormProps): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const navigation = useAppNavigation();
  const { formatMoney } = useFormat();
  const printPostedDocument = usePostingPrint();
  const formatBalance = useBalanceFormat();
  const canEndorse = usePermission('cheques.manage');
  const methods = VOUCHER_METHODS[direction].filter((method) => canEndorse || method !== 'endorsement');
  const { command, showReplacement, previewLabel } = usePostingCommand(direction === 'in' ? postReceipt : postPayment);
  const { form, control, submitForm, isPending } = useCommandForm(command, {
    defaultValues: { id: useNewId(), accountId: useOnlyBankAccountId(), ...draft },
    onSuccess(voucher) {
      if (showReplacement) showReplacement(voucher);
      else navigation.replace('DocumentDetail', { documentId: voucher.id });
      printPostedDocument(voucher);
    },
  });
  // `useWatch` types every value as optional, although the default values are complete.
  const values = useWatch({ control }) as VoucherInput;
  const { partyId, method, currency, debtCurrency, settledAmount } = values;
  const hasEndorsedCheque = method === 'endorsement' && !!values.endorsedChequeId;
  const previewRequest = { ...values, direction, debtCurrency: debtCurrency ?? '' };
  const { data: preview } = useServiceQuery(useCorrectionQuery(previewVoucher), previewRequest, {
    keepsPreviousData: true,
  });
  const { selectParty, selectDebtCurrency, selectPaymentCurrency } = useVoucherCurrencies(form, direction, preview);

  const footer = (
    <>
      {preview?.settlement && (
        <AmountRow label={t('voucher.balanceAfter')} value={formatBalance(preview.balanceAfter, preview.currency)} />
      )}
      <Button label={previewLabel ?? t('common:save')} onPress={submitForm} isPending={isPending} />
    </>
  );

  return (
    <Screen title={title} footer={footer}>
      <PartyField control={control} name="partyId" label={t(`voucher.party.${direction}`)} onSelect={selectParty} />
      {preview && <VoucherBalance preview={preview} onSelect={selectDebtCurrency} />}
      <ChipField
        control={control}
        name="method"
        label={t('voucher.method')}
        options={methods.map((value) => ({ value, label: t(`voucher.methods.${value}`) }))}
      />
      {method === 'endorsement' && <EndorsedChequeField form={form} />}
      {!hasEndorsedCheque && (
        <VoucherAmountFields
          form={form}
          preview={preview}
          autoFocus={draft.amount === ''}
          onCurrencyChange={selectPaymentCurrency}
        />
      )}
      {currency !== debtCurrency && (
        <AmountField
          control={control}
          name="settledAmount"
          label={t('voucher.settledAmount')}
          hint={
            preview?.settlement && !settledAmount
              ? t('voucher.convertedAmount', { amount: formatMoney(preview.settlement.amount, preview.currency) })
              : t('voucher.settledAmountHint')
          }
          currency={debtCurrency}
        />
      )}
      {preview?.settlement && <SettlementAmounts settlement={preview.settlement} />}
      {method === 'bank' && (
        <MoneyAccountField control={control} name="accountId" label={t('voucher.bankAccount')} types={['bank']} />
      )}
      {method === 'cheque' && <ChequeFields control={control} direction={direction} />}
      {preview?.hasSeveralOpenItems && (
        <OpenItemsField
          control={control}
          filter={{ direction, partyId, currency: preview.currency }}
          chosenItems={preview.chosenItems}
        />
      )}
      <CollapsibleFields isInitiallyExpanded={!!draft.businessDate}>
        <AmountField
          control={control}
          name="discount"
          label={t('voucher.discount')}
          hint={t('voucher.discountHint')}
          currency={debtCurrency}
        />
        <DebtCurrencyField value={debtCurrency ?? ''} onSelect={selectDebtCurrency} />
        <BusinessDateField control={control} />
        <DocumentRateFields form={form} />
        <TextField control={control} name="note" label={t('common:note')} />
      </CollapsibleFields>
    </Screen>
  );
}
