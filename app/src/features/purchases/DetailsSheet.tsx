import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { SwitchRow } from '../../components/SwitchRow';
import { useWarehouseOptions } from '../../components/useOptions';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useSessionState } from '../../hooks/useSession';
import { ExchangeRateFields } from '../currencies';
import { FormSheet } from './FormSheet';
import type { PurchaseEditor } from './usePurchaseEditor';
import { useDraftFieldsForm } from './useSheetForm';

export function DetailsSheet({ editor }: { editor: PurchaseEditor }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const warehouseOptions = useWarehouseOptions();
  const formatRate = useRateFormat();
  const { warehouses, baseCurrency } = useSessionState();
  const form = useDraftFieldsForm(editor);
  const { control } = form;
  const { draft, defaultRate } = editor;

  return (
    <FormSheet title={t('details.title')} editor={editor} form={form}>
      <TextField
        control={control}
        name="externalNumber"
        label={t('details.externalNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="businessDate" label={t('common:date')} hint={t('details.dateHint')} />
      {warehouses.some(({ id }) => id !== draft.warehouseId) && (
        <SelectField control={control} name="warehouseId" label={t('common:warehouse')} options={warehouseOptions} />
      )}
      {draft.currency !== baseCurrency.id && (
        <SwitchRow
          label={t('details.ownRate')}
          hint={t('details.defaultRate', { rate: formatRate(draft.currency, defaultRate) })}
          value={draft.exchangeRate !== null}
          onChange={(hasOwnRate) => form.setValue('exchangeRate', hasOwnRate ? defaultRate : null)}
        />
      )}
      {draft.exchangeRate && <ExchangeRateFields form={form} currency={draft.currency} />}
      <TextField control={control} name="note" label={t('common:note')} />
    </FormSheet>
  );
}
