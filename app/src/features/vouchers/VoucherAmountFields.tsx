import { toMajorUnits } from '@retail/core/domain';
import type { VoucherInput, VoucherPreview } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { AmountField } from '../../components/form/AmountField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Row } from '../../components/Layout';
import { useCurrencyOptions } from '../../components/useOptions';
import { useFormat } from '../../hooks/format/useFormat';

interface VoucherAmountFieldsProps {
  form: UseFormReturn<VoucherInput>;
  preview: VoucherPreview | undefined;
  autoFocus: boolean;
  onCurrencyChange: (currency: string) => void;
}

/** A voucher's amount and currency, with shortcuts to the whole balance and to the chosen invoices. */
export function VoucherAmountFields({
  form,
  preview,
  autoFocus,
  onCurrencyChange,
}: VoucherAmountFieldsProps): ReactElement {
  const { t } = useTranslation(['debts', 'common']);
  const { getCurrency } = useFormat();
  const { control } = form;
  const currencyOptions = useCurrencyOptions();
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
      {currencyOptions.length > 1 && (
        <FieldFrame label={t('voucher.currency')}>
          <ChipGroup options={currencyOptions} value={currency ?? ''} onChange={onCurrencyChange} />
        </FieldFrame>
      )}
    </>
  );
}
