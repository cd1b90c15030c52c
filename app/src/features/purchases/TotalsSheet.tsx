import { negate } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { AmountField } from '../../components/form/AmountField';
import { SwitchField } from '../../components/form/ChoiceFields';
import { DiscountFields } from '../../components/form/DiscountFields';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { useFormat } from '../../hooks/format/useFormat';
import { FormSheet } from './FormSheet';
import type { PurchaseEditor } from './usePurchaseEditor';
import { useDraftFieldsForm } from './useSheetForm';

/** The `discount`, `freight` and VAT fields, above the resulting totals. */
export function TotalsSheet({ editor }: { editor: PurchaseEditor }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { formatAmount, formatMoney } = useFormat();
  const form = useDraftFieldsForm(editor);
  const { control } = form;
  const { pricing, totals, totalsError } = editor;
  const currency = pricing.currency.id;

  return (
    <FormSheet title={t('totals.title')} editor={editor} form={form}>
      <DiscountFields control={control} currency={currency} />
      <AmountField
        control={control}
        name="freight"
        label={t('totals.freight')}
        hint={t('totals.freightHint')}
        currency={currency}
      />
      {pricing.standardVatRate !== '0' && (
        <Column>
          <SwitchField control={control} name="chargesVat" label={t('totals.chargesVat')} />
          {pricing.chargesVat && (
            <SwitchField control={control} name="pricesIncludeVat" label={t('totals.pricesIncludeVat')} />
          )}
        </Column>
      )}
      {totalsError && editor.errors.length === 0 && <Banner tone="error" message={totalsError.message} />}
      {totals && (
        <CardList>
          <ListRow title={t('totals.subtotal')} value={formatAmount(totals.subtotal, currency)} />
          {totals.discount > 0 && (
            <ListRow title={t('common:discount')} value={formatAmount(negate(totals.discount), currency)} />
          )}
          {totals.vat > 0 && (
            <ListRow
              title={t(pricing.pricesIncludeVat ? 'totals.includedVat' : 'common:vat')}
              value={formatAmount(totals.vat, currency)}
            />
          )}
          {totals.freight > 0 && <ListRow title={t('totals.freight')} value={formatAmount(totals.freight, currency)} />}
          <ListRow title={t('common:total')} boldTitle value={formatMoney(totals.total, currency)} />
        </CardList>
      )}
    </FormSheet>
  );
}
