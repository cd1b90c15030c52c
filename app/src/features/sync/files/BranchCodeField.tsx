import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';

export function BranchCodeField({ control }: { control: Control<{ code: string }> }): ReactElement {
  const { t } = useTranslation('changeFiles', { keyPrefix: 'code' });
  return (
    <TextField
      control={control}
      name="code"
      label={t('label')}
      hint={t('hint')}
      keyboardType="number-pad"
      autoComplete="off"
    />
  );
}
