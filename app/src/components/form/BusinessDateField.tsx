import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from './DateField';

/**
 * A blank `businessDate` is the date at submission, so a form that stays open past midnight does not back-date its
 * document.
 */
export function BusinessDateField<Values extends { businessDate?: string | null }>({
  control,
  label,
}: {
  control: Control<Values>;
  label?: string;
}): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <DateField
      control={control}
      name={'businessDate' as FieldPath<Values>}
      label={label ?? t('common:date')}
      hint={t('dateHint')}
    />
  );
}
