import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinField } from './TextField';

export function NewPinFields<Values extends { newPin: string; pinConfirmation: string }>({
  control,
  label,
  onSubmit,
}: {
  control: Control<Values>;
  label: string;
  /** Called by the keyboard's action key in the last field. */
  onSubmit?: () => void;
}): ReactElement {
  const { t } = useTranslation('startup');
  return (
    <>
      <PinField control={control} name={'newPin' as FieldPath<Values>} label={label} hint={t('pinHint')} />
      <PinField
        control={control}
        name={'pinConfirmation' as FieldPath<Values>}
        label={t('pinConfirmation')}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
