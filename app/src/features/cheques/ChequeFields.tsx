import type { MoneyDirection } from '@retail/core/domain/debts';
import type { ChequeInput } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/form/DateField';
import { MoneyAccountField } from '../../components/form/MoneyAccountField';
import { TextField } from '../../components/form/TextField';

interface ChequeFieldsProps<Values extends ChequeInput> {
  control: Control<Values>;
  direction: MoneyDirection;
}

export function ChequeFields<Values extends ChequeInput>({
  control,
  direction,
}: ChequeFieldsProps<Values>): ReactElement {
  const { t } = useTranslation(['cheques', 'common']);
  const toPath = (name: keyof ChequeInput): FieldPath<Values> => name as FieldPath<Values>;
  return (
    <>
      <TextField control={control} name={toPath('chequeNumber')} label={t('number')} inputMode="numeric" />
      {direction === 'in' ? (
        <TextField control={control} name={toPath('bankName')} label={t('bankName')} />
      ) : (
        <MoneyAccountField control={control} name={toPath('accountId')} label={t('bankName')} types={['bank']} />
      )}
      <DateField control={control} name={toPath('dueDate')} label={t('common:dueDate')} />
    </>
  );
}
