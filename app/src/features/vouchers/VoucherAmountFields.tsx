import { toMajorUnits } from '@retail/core/domain';
import type { VoucherInput, VoucherPreview } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { AmountField, CurrencyField } from '../../components/form/AmountField';
import { Row } from '../../components/Layout';
import { useFormat } from '../../hooks/format/useFormat';

interface VoucherAmountFieldsProps {
  form: UseFormReturn<VoucherInput>;
  preview: VoucherPreview | undefined;
  autoFocus: boolean;
}

/** A voucher's amount and currency, with shortcuts to the whole balance and to the chosen invoices. */
export function VoucherAmountFields({ form, preview, autoFocus }: VoucherAmountFieldsProps): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const { getCurrency } = useFormat();
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });
  const { amountDue = 0, chosenAmount = 0 } = preview ?? {};

  function enterAmount(minorUnits: number): void {
    const amount = toMajorUnits(minorUnits, getCurrency(currency ?? undefined));
    form.setValue('amount', amount, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={t('common:amount')}
        currency={currency}
        autoFocus={autoFocus}
      />
      {(amountDue > 0 || chosenAmount > 0) && (
        <Row wrap>
          {amountDue > 0 && <Chip label={t('voucher.wholeBalance')} onPress={() => enterAmount(amountDue)} />}
          {chosenAmount > 0 && <Chip label={t('voucher.chosenTotal')} onPress={() => enterAmount(chosenAmount)} />}
        </Row>
      )}
      <CurrencyField control={control} name="currency" label={t('voucher.currency')} />
    </>
  );
}
