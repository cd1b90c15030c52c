import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/TextField';
import { SwitchRow } from '../../components/SwitchRow';
import { useSessionState } from '../../hooks/useSession';

/** A switch that shows the `vatRate` field. Renders nothing in a shop without VAT. */
export function VatField<Values extends { vatRate?: string | null }>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const { t } = useTranslation('expenses');
  const { settings } = useSessionState();
  const name = 'vatRate' as FieldPath<Values>;
  const { field } = useController({ control, name });
  const [includesVat, setIncludesVat] = useState(!!field.value && field.value !== '0');
  if (settings.vatRate === '0' && !includesVat) return null;

  function toggleVat(isOn: boolean): void {
    setIncludesVat(isOn);
    field.onChange(isOn ? settings.vatRate : '');
  }

  return (
    <>
      <SwitchRow label={t('includesVat')} value={includesVat} onChange={toggleVat} />
      {includesVat && <NumberField control={control} name={name} label={t('vatRate')} unit="%" />}
    </>
  );
}
