import type { ReturnableInvoice, ReturnHeaderInput } from '@retail/core/services/invoices';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CurrencyField } from '../../../components/form/AmountField';
import { ChipField, SelectField } from '../../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { useWarehouseOptions } from '../../../components/useOptions';
import { useFormat } from '../../../hooks/format/useFormat';
import { useBankAccounts } from '../../../hooks/useBankAccounts';

/** The return of a batch has `returns`, and any other has `refund`. */
interface RefundValues extends ReturnHeaderInput {
  returns: Pick<ReturnHeaderInput, 'refund'>[];
}

interface RefundFieldsProps {
  hasParty: boolean;
  /** The invoice whose debt the return reduces first. */
  invoice?: Pick<ReturnableInvoice, 'openAmount' | 'currency'>;
}

export function RefundMethodFields({
  name,
  hasParty,
  invoice,
}: RefundFieldsProps & { name: 'refund' | `returns.${number}.refund` }): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormat();
  const { control } = useFormContext<RefundValues>();
  const method = useWatch({ control, name: `${name}.method` });
  const debt = invoice && invoice.openAmount > 0 ? formatMoney(invoice.openAmount, invoice.currency) : undefined;
  const banks = useBankAccounts();
  const methods = compact(['cash', banks.length > 0 && 'bank', hasParty && 'credit'] as const);

  return (
    <>
      <ChipField
        control={control}
        name={`${name}.method`}
        label={t('returns.refundMethod')}
        hint={debt && t('returns.refundHint', { amount: debt })}
        options={methods.map((value) => ({ value, label: t(`returns.refundMethods.${value}`) }))}
      />
      {method === 'bank' && (
        <SelectField
          control={control}
          name={`${name}.accountId`}
          label={t('returns.bankAccount')}
          options={banks.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {method !== 'credit' && (
        <CurrencyField control={control} name={`${name}.currency`} label={t('returns.refundCurrency')} />
      )}
    </>
  );
}

/** The optional warehouse, date and note of a return. */
export function ReturnDetailFields(): ReactElement {
  const { t } = useTranslation();
  const warehouseOptions = useWarehouseOptions();
  const { control } = useFormContext<ReturnHeaderInput>();
  return (
    <CollapsibleFields>
      {warehouseOptions.length > 1 && (
        <SelectField control={control} name="warehouseId" label={t('warehouse')} options={warehouseOptions} />
      )}
      <DateField control={control} name="businessDate" label={t('date')} />
      <TextField control={control} name="note" label={t('note')} />
    </CollapsibleFields>
  );
}

export function RefundFields(props: RefundFieldsProps): ReactElement {
  return (
    <>
      <RefundMethodFields {...props} name="refund" />
      <ReturnDetailFields />
    </>
  );
}
