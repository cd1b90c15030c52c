import { taxClassSchema } from '@retail/core/domain';
import type { ItemInput } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSessionState } from '../../hooks/useSession';
import { ChipField } from './ChoiceFields';

/** Renders nothing in a shop without VAT. */
export function TaxClassField({ control }: { control: Control<ItemInput> }): ReactElement | null {
  const { t } = useTranslation();
  const { settings } = useSessionState();
  if (settings.vatRate === '0') return null;
  const options = taxClassSchema.options.map((value) => ({ value, label: t(`taxClasses.${value}`) }));
  return <ChipField control={control} name="taxClass" label={t('vat')} options={options} />;
}
