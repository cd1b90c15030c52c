import type { Item, ItemUnit } from '@retail/core/domain';
import {
  getPurchaseVatRate,
  hasNewSellingPrice,
  suggestPurchasePrice,
  type DraftLine,
  type LastPurchase,
} from '@retail/core/domain/purchases';
import { findLastPurchase } from '@retail/core/services/purchases';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { ChipGroup } from '../../components/Chip';
import { AmountField } from '../../components/form/AmountField';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { ExpiryDateField } from '../../components/form/DateField';
import { DiscountFields } from '../../components/form/DiscountFields';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField, TextField } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { FormSheet } from './FormSheet';
import { LineFooter } from './LineFooter';
import { SellingPriceFields } from './SellingPriceFields';
import type { PurchaseEditor } from './usePurchaseEditor';
import { useSheetForm } from './useSheetForm';

interface LineSheetProps {
  editor: PurchaseEditor;
  lineIndex: number;
  /** Shown above the fields. */
  note?: string;
}

function LastPurchaseNote({ lastPurchase }: { lastPurchase: LastPurchase }): ReactElement {
  const { t } = useTranslation('purchases');
  const { formatPrice, formatRelativeDate, getCurrencySymbol } = useFormat();
  const { unitPrice, currency, unitName, businessDate, party } = lastPurchase;
  const price = `${formatPrice(unitPrice, currency)} ${getCurrencySymbol(currency)}`;
  return (
    <Text variant="caption" color="secondaryText">
      {compact([t('line.lastPrice', { price, unitName }), formatRelativeDate(businessDate), party?.name]).join(' · ')}
    </Text>
  );
}

/** One entry for each of the item's units, in their order. */
function listSellingPrices(line: DraftLine, item: Item): DraftLine['sellingPrices'] {
  return item.units.map(
    ({ id }) =>
      line.sellingPrices.find(({ unitId }) => unitId === id) ?? { unitId: id, retailPrice: '', wholesalePrice: '' },
  );
}

function LineForm({
  editor,
  lineIndex,
  note,
  line,
  item,
}: LineSheetProps & { line: DraftLine; item: Item }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { draft, pricing, dispatch } = editor;
  const form = useSheetForm({ ...line, sellingPrices: listSellingPrices(line, item) }, (values) =>
    dispatch({ type: 'updateLine', lineIndex, line: values }),
  );
  const { control } = form;
  const { data: lastPurchase = null } = useServiceQuery(findLastPurchase, item.id);
  const showsSellingPrices = usePermission('items.manage') || hasNewSellingPrice(line);
  const showsVatRate = (pricing.chargesVat && pricing.standardVatRate !== '0') || line.vatRate !== '';
  const unit = item.units.find(({ id }) => id === line.unitId);

  function suggestPrice(priceUnit: ItemUnit | undefined): string {
    return priceUnit ? suggestPurchasePrice(item, priceUnit, lastPurchase, pricing) : '';
  }

  /** Replaces `unitPrice` with the new unit's suggested price, unless the user has edited it. */
  function changeUnit(unitId: string): void {
    if (line.unitPrice === suggestPrice(unit))
      form.setValue('unitPrice', suggestPrice(item.units.find(({ id }) => id === unitId)));
    form.setValue('unitId', unitId);
  }

  return (
    <FormSheet
      title={item.name}
      editor={editor}
      form={form}
      footer={<LineFooter editor={editor} lineIndex={lineIndex} />}
    >
      {!!note && <Banner message={note} />}
      {(item.units.length > 1 || !unit) && (
        <ChipGroup
          options={item.units.map(({ id, name }) => ({ value: id, label: name }))}
          value={line.unitId}
          onChange={changeUnit}
        />
      )}
      <FieldRow>
        <NumberField
          control={control}
          name="quantity"
          label={t('common:quantity')}
          unit={unit?.name}
          autoFocus={editor.isNewLine}
        />
        <AmountField control={control} name="unitPrice" label={t('line.price')} currency={draft.currency} />
      </FieldRow>
      {lastPurchase && <LastPurchaseNote lastPurchase={lastPurchase} />}
      {!item.isService && (
        <>
          <FieldRow>
            <NumberField control={control} name="bonusQuantity" label={t('line.bonusQuantity')} unit={unit?.name} />
            <TextField
              control={control}
              name="lotNumber"
              label={t('common:lotNumber')}
              rejectsScans
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </FieldRow>
          <ExpiryDateField control={control} name="expiryDate" />
        </>
      )}
      <CollapsibleFields
        title={t(showsVatRate ? 'line.discountAndVat' : 'line.discountOnly')}
        isInitiallyExpanded={line.discount.value !== '' || line.vatRate !== ''}
      >
        <DiscountFields control={control} currency={draft.currency} />
        {showsVatRate && (
          <NumberField
            control={control}
            name="vatRate"
            label={t('line.vatRate')}
            unit="%"
            placeholder={getPurchaseVatRate(pricing, item.taxClass)}
          />
        )}
      </CollapsibleFields>
      {showsSellingPrices && (
        <CollapsibleFields title={t('sellingPrices.title')} isInitiallyExpanded={hasNewSellingPrice(line)}>
          <SellingPriceFields
            control={control}
            editor={editor}
            lineIndex={lineIndex}
            item={item}
            purchasedUnit={unit}
          />
        </CollapsibleFields>
      )}
    </FormSheet>
  );
}

/** Renders nothing until the line's item is loaded. */
export function LineSheet({ editor, lineIndex, note }: LineSheetProps): ReactElement | null {
  const line = editor.draft.lines[lineIndex];
  const item = line && editor.itemById.get(line.itemId);
  return item ? <LineForm editor={editor} lineIndex={lineIndex} note={note} line={line} item={item} /> : null;
}
