import type { ReturnHeaderInput } from '@retail/core/services/invoices';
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
import { useBankAccounts } from '../../../hooks/useBankAccounts';

/** The `refund` fields of a return, and its optional warehouse, date and note. */
export function RefundFields({ hasParty, hint }: { hasParty: boolean; hint?: string }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const warehouseOptions = useWarehouseOptions();
  const { control } = useFormContext<ReturnHeaderInput>();
  const method = useWatch({ control, name: 'refund.method' });
  const banks = useBankAccounts();
  const methods = compact(['cash', banks.length > 0 && 'bank', hasParty && 'credit'] as const);

  return (
    <>
      <ChipField
        control={control}
        name="refund.method"
        label={t('returns.refundMethod')}
        hint={hint}
        options={methods.map((value) => ({ value, label: t(`returns.refundMethods.${value}`) }))}
      />
      {method === 'bank' && (
        <SelectField
          control={control}
          name="refund.accountId"
          label={t('returns.bankAccount')}
          options={banks.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {method !== 'credit' && (
        <CurrencyField control={control} name="refund.currency" label={t('returns.refundCurrency')} />
      )}
      <CollapsibleFields>
        {warehouseOptions.length > 1 && (
          <SelectField control={control} name="warehouseId" label={t('common:warehouse')} options={warehouseOptions} />
        )}
        <DateField control={control} name="businessDate" label={t('common:date')} />
        <TextField control={control} name="note" label={t('common:note')} />
      </CollapsibleFields>
    </>
  );
}
