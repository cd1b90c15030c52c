import {
  getListPrice,
  getVatRate,
  priceTierSchema,
  type Item,
  type ItemUnit,
  type PriceTier,
} from '@retail/core/domain';
import {
  applySellingPrices,
  calculateLandedCost,
  calculateMarginPercent,
  convertPriceBasis,
  parseSellingPrices,
  type DraftLine,
} from '@retail/core/domain/purchases';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/form/AmountField';
import { FieldRow } from '../../components/form/FieldRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useSessionState } from '../../hooks/useSession';
import type { PurchaseEditor } from './usePurchaseEditor';

interface SellingPriceFieldsProps {
  control: Control<DraftLine>;
  editor: PurchaseEditor;
  lineIndex: number;
  item: Item;
  purchasedUnit: ItemUnit | undefined;
}

/** Each unit's selling prices, with their margin over this line's landed cost. */
export function SellingPriceFields({
  control,
  editor,
  lineIndex,
  item,
  purchasedUnit,
}: SellingPriceFieldsProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { formatPrice } = useFormat();
  const { settings } = useSessionState();
  const { totals, pricing } = editor;
  const repricedItem = applySellingPrices(item, parseSellingPrices(useWatch({ control, name: 'sellingPrices' })));
  const landedCost = totals && calculateLandedCost(totals, lineIndex, pricing.currency);
  const includedVatRate = settings.pricesIncludeVat ? getVatRate(item.taxClass, settings.vatRate) : '0';

  /** The cost in the currency and VAT basis of the unit's selling prices. */
  function findUnitCost(unit: ItemUnit): string | null {
    if (!landedCost || !purchasedUnit) return null;
    return convertPriceBasis(
      landedCost,
      { currency: pricing.currency, unitFactor: purchasedUnit.factor, includedVatRate: '0' },
      { currency: pricing.getCurrency(item.priceCurrency), unitFactor: unit.factor, includedVatRate },
    );
  }

  function describeMargin(unit: ItemUnit, priceTier: PriceTier): string | undefined {
    const cost = findUnitCost(unit);
    const percent = cost && calculateMarginPercent(getListPrice(repricedItem, unit, priceTier), cost);
    if (!percent) return undefined;
    return percent.startsWith('-')
      ? t('sellingPrices.belowCost')
      : t('sellingPrices.margin', { percent: `${percent}%` });
  }

  function renderUnit(unit: ItemUnit, unitIndex: number): ReactElement {
    const cost = findUnitCost(unit);
    const costText = !!cost && (
      <Text variant="caption" color="secondaryText">
        {t(includedVatRate === '0' ? 'sellingPrices.cost' : 'sellingPrices.costWithVat', {
          cost: formatPrice(cost, item.priceCurrency),
        })}
      </Text>
    );
    return (
      <Section key={unit.id} title={unit.name} action={costText}>
        <FieldRow>
          {priceTierSchema.options.map((priceTier) => (
            <AmountField
              key={priceTier}
              control={control}
              name={`sellingPrices.${unitIndex}.${priceTier}Price`}
              label={t(`common:priceTiers.${priceTier}`)}
              placeholder={getListPrice(repricedItem, unit, priceTier)}
              hint={describeMargin(unit, priceTier)}
              currency={item.priceCurrency}
            />
          ))}
        </FieldRow>
      </Section>
    );
  }

  return (
    <>
      <Text variant="caption" color="secondaryText">
        {t('sellingPrices.hint')}
      </Text>
      {repricedItem.units.map(renderUnit)}
    </>
  );
}
